import { Tabs } from "expo-router/js-tabs";
import { useEffect, useState } from "react";
import Screen from "../../components/common/Screen";
import TabBar, { TAB_ROUTE_NAMES } from "../../components/Home/TabBar";
import { useRuntime } from "../../contexts/RuntimeContext";
import { useWindowLayout } from "../../contexts/useWindowLayout";

// The tabs share one paper background.
const SCENE_STYLE = { backgroundColor: "transparent" };

export default function HomeLayout() {
  const { isTablet } = useWindowLayout();
  const { scheduler } = useRuntime();
  // Every Save lands on Cover, so it is mounted as soon as the launch leaves time.
  const [preloadedName, setPreloadedName] = useState(null);
  useEffect(() => {
    scheduler.waitForIdle().then(() => setPreloadedName("cover"));
  }, [scheduler]);

  return (
    <Screen>
      <Tabs
        tabBar={(props) => <TabBar {...props} />}
        screenOptions={{
          headerShown: false,
          sceneStyle: SCENE_STYLE,
          tabBarPosition: isTablet ? "left" : "bottom"
        }}
      >
        {TAB_ROUTE_NAMES.map((name) => (
          <Tabs.Screen key={name} name={name} options={{ lazy: name !== preloadedName }} />
        ))}
      </Tabs>
    </Screen>
  );
}
