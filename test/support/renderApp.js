import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { AppRegistry, AppState, DeviceEventEmitter, Dimensions } from "react-native";
import { launch } from "../../launch";
import { createEmitter } from "../../utils/observable";
import { createFakeServices } from "./fakeServices";

const PHONE_WINDOW = { width: 390, height: 844, scale: 3, fontScale: 1 };

const appStateEvents = createEmitter();

export function advanceTimers(durationMs = 50) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Renders the root component that `runEntryPoint` registers, and resolves to its result. */
export async function renderEntryPoint(runEntryPoint) {
  Dimensions.set({ window: PHONE_WINDOW, screen: PHONE_WINDOW });
  AppState.currentState = "active";
  AppState.addEventListener.mockImplementation((_type, listener) => ({
    remove: appStateEvents.subscribe(listener)
  }));
  const registerComponent = jest.spyOn(AppRegistry, "registerComponent");

  const result = runEntryPoint();
  const [, getRootComponent] = registerComponent.mock.lastCall;
  const RootComponent = getRootComponent();
  render(<RootComponent />);
  // One pass for the first screen, and one for the full load that follows it.
  await advanceTimers();
  await advanceTimers();
  return result;
}

/** Launches the app with `services` and resolves to its runtime. */
export function renderApp(services = createFakeServices()) {
  return renderEntryPoint(() => launch(services));
}

export async function setAppState(appState) {
  AppState.currentState = appState;
  await act(async () => appStateEvents.emitEvent(appState));
  await advanceTimers();
}

export async function pressControl(name, role = "button") {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTimers();
  await advanceTimers();
}

export async function enterPasscode(passcode) {
  for (const digit of passcode) await pressControl(digit);
}

export async function pressAndroidBack() {
  await act(async () => DeviceEventEmitter.emit("hardwareBackPress"));
}

/** What the native stack reports when an iOS edge swipe completes on its top screen. */
export async function swipeBack() {
  const { props } = screen
    .UNSAFE_getByType("RNSScreenStack")
    .findAll((node) => node.type === "RNSScreen" && node.props.onNativeDismissCancelled)
    .at(-1);
  if (props.gestureEnabled === false) return;
  const handleEvent = props.preventNativeDismiss
    ? props.onNativeDismissCancelled
    : props.onDismissed;
  await act(async () => handleEvent({ nativeEvent: { dismissCount: 1 } }));
}

export async function resizeWindow(changes) {
  await act(async () => Dimensions.set({ window: { ...PHONE_WINDOW, ...changes } }));
}

export function enterText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}
