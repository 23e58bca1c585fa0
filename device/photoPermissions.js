import * as Device from "expo-device";
import { requestCameraPermissionsAsync } from "expo-image-picker";
import { requestPermissionsAsync } from "expo-media-library";
import { Platform } from "react-native";

async function requestLibraryAccess() {
  // Android's photo picker needs no permission, and the app declares none.
  if (Platform.OS === "android") return true;
  return (await requestPermissionsAsync()).granted;
}

async function hasCamera() {
  if (Platform.OS === "android") {
    return Device.hasPlatformFeatureAsync("android.hardware.camera.any");
  }
  // Every iPhone and iPad has a camera; the simulator has none.
  return Device.isDevice;
}

export const photoPermissions = {
  requestLibraryAccess,
  requestCameraAccess: async () => (await requestCameraPermissionsAsync()).granted,
  hasCamera
};
