/** Every key in secure storage. It cannot list its keys, so a fresh install clears these. */
export const SECRET_NAMES = {
  passcodeHashes: "passcodeHashes",
  passcodeFailures: "passcodeFailures",
  syncCredentials: "syncCredentials",
  syncDeviceId: "syncDeviceId",
  diaryKey: "diaryKey"
};
