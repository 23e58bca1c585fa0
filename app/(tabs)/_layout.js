import { Tabs } from "expo-router/js-tabs";
import Screen from "../../components/common/Screen";
import TabBar, { TAB_ROUTE_NAMES } from "../../components/Home/TabBar";
import { useWindowLayout } from "../../contexts/useWindowLayout";

// The tabs share one paper background.
const SCENE_STYLE = { backgroundColor: "transparent" };

export default function HomeLayout() {
  const { isTablet } = useWindowLayout();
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
          <Tabs.Screen key={name} name={name} />
        ))}
      </Tabs>
    </Screen>
  );
}
