import "@expo/metro-runtime";
import "./global.css";
import { registerRootComponent } from "expo";
import { ExpoRoot } from "expo-router";
import AppProviders from "./components/App/AppProviders";
import { createRuntime } from "./features/runtime";

/** Mounts the routes with `services`, and returns the runtime that is built on them. */
export function launch(services) {
  const runtime = createRuntime(services);
  const routes = require.context("./app");

  function App() {
    return (
      <AppProviders runtime={runtime}>
        <ExpoRoot context={routes} />
      </AppProviders>
    );
  }

  services.appWindow.holdSplashScreen();
  registerRootComponent(App);
  return runtime;
}
