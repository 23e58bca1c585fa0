import * as Device from "expo-device";
import { requestCameraPermissionsAsync } from "expo-image-picker";
import { getPermissionsAsync, requestPermissionsAsync } from "expo-media-library";
import { Platform } from "react-native";

async function requestLibraryAccess() {
  const isWriteOnly = false;
  // Android prompts on every request while access is limited to some photos.
  if ((await getPermissionsAsync(isWriteOnly, ["photo"])).granted) return true;
  return (await requestPermissionsAsync(isWriteOnly, ["photo"])).granted;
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
