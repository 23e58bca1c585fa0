import { router } from "expo-router";
import { Platform, ScrollView, View } from "react-native";
import { TAB_BAR_HEIGHT, TAB_RAIL_WIDTH } from "../../constants/layout";
import { useWindowLayout } from "../../contexts/useWindowLayout";
import NewEntryButton from "./NewEntryButton";
import TabItem from "./TabItem";

const TABS = {
  index: { label: "Index", icon: "format-list-text" },
  cover: { label: "Cover", icon: "book-outline" },
  gallery: { label: "Gallery", icon: "image-multiple-outline" },
  calendar: { label: "Calendar", icon: "calendar-blank-outline" },
  search: { label: "Search", icon: "magnify" }
};

// VoiceOver announces tabs by their container's "tabbar" trait, for which `role` has no value.
const TAB_LIST_ROLE = Platform.OS === "ios" ? { accessibilityRole: "tabbar" } : { role: "tablist" };

export const TAB_ROUTE_NAMES = Object.keys(TABS);

/** A bottom bar on phones and a side rail on tablets. */
export default function TabBar({ state, navigation }) {
  const { isTablet } = useWindowLayout();

  function selectTab(route) {
    navigation.emit({ type: "tabPress", target: route.key });
    if (route !== state.routes[state.index]) navigation.navigate(route.name, route.params);
  }

  const tabs = state.routes.map((route, index) => (
    <TabItem
      key={route.key}
      {...TABS[route.name]}
      role="tab"
      aria-selected={index === state.index}
      isSelected={index === state.index}
      onPress={() => selectTab(route)}
    />
  ));

  if (!isTablet) {
    return (
      <View {...TAB_LIST_ROLE} className="flex-row px-2 py-1" style={{ minHeight: TAB_BAR_HEIGHT }}>
        {tabs}
      </View>
    );
  }
  return (
    <View className="border-r border-line" style={{ width: TAB_RAIL_WIDTH }}>
      <ScrollView alwaysBounceVertical={false} contentContainerClassName="grow gap-3 py-5">
        <NewEntryButton className="self-center" />
        <View {...TAB_LIST_ROLE} className="gap-2.5">
          {tabs}
        </View>
        <View className="mt-auto">
          <TabItem
            icon="cog-outline"
            label="Settings"
            onPress={() => router.navigate("/settings")}
          />
        </View>
      </ScrollView>
    </View>
  );
}
