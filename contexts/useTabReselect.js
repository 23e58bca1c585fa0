import { useNavigation } from "expo-router";
import { useEffect, useEffectEvent } from "react";

/** Calls `onReselect` when the tab of the calling screen is tapped while it is already open. */
export function useTabReselect(onReselect) {
  const navigation = useNavigation();
  const handleTabPress = useEffectEvent(() => {
    if (navigation.isFocused()) onReselect();
  });
  useEffect(() => navigation.addListener("tabPress", () => handleTabPress()), [navigation]);
}
