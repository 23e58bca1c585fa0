import { useEffect, useEffectEvent } from "react";
import { BackHandler, Platform } from "react-native";

/** Consumes Android's Back while the caller is mounted. The latest caller takes precedence. */
export function useAndroidBack(onBack) {
  const handleBack = useEffectEvent(() => onBack?.());
  useEffect(() => {
    if (Platform.OS !== "android") return undefined;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      handleBack();
      return true;
    });
    return () => subscription.remove();
  }, []);
}
