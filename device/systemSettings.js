import * as Linking from "expo-linking";

export const systemSettings = {
  openSettings: () => Linking.openSettings(),
  /** Rejects on a device that cannot make calls. The user still has to start the call. */
  openDialer: (phoneNumber) => Linking.openURL(`tel:${phoneNumber.replace(/ /g, "")}`)
};
