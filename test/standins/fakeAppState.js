import { createEmitter } from "../../utils/observable";

export function createFakeAppState() {
  const backgroundEvents = createEmitter();
  let isInBackground = false;
  return {
    isInBackground: () => isInBackground,
    subscribeToBackground: backgroundEvents.subscribe,
    enterBackground() {
      isInBackground = true;
      backgroundEvents.emitEvent();
    },
    enterForeground() {
      isInBackground = false;
    }
  };
}
