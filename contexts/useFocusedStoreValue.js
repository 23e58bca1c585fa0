import { useNavigation } from "expo-router";
import { useCallback, useState, useSyncExternalStore } from "react";
import { useRuntime } from "./RuntimeContext";

/**
 * Like useStoreValue, but a change renders a covered screen only when it is shown again. Unlike
 * useIsFocused, it does not render the screen each time that one is covered or shown.
 */
export function useFocusedStoreValue(selectValue) {
  const { store } = useRuntime();
  const navigation = useNavigation();
  const subscribe = useCallback(
    (listener) => {
      const removeStoreListener = store.subscribe(listener);
      const removeFocusListener = navigation.addListener("focus", listener);
      return () => {
        removeStoreListener();
        removeFocusListener();
      };
    },
    [store, navigation]
  );
  const [cachedValue, setCachedValue] = useState(() => selectValue(store));
  const value = useSyncExternalStore(subscribe, () =>
    navigation.isFocused() ? selectValue(store) : cachedValue
  );
  if (value !== cachedValue) setCachedValue(value);
  return value;
}

export function useFocusedTimeline() {
  return useFocusedStoreValue((store) => store.getTimeline());
}
