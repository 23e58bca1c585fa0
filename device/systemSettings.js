import * as Linking from "expo-linking";

export const systemSettings = { openSettings: () => Linking.openSettings() };
