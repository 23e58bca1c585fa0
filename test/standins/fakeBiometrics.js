/** Reads `flags.hasBiometrics` and `flags.rejectsAuthentication` on each call. */
export function createFakeBiometrics(flags) {
  return {
    getBiometricKind: async () => (flags.hasBiometrics ? "fingerprint" : null),
    verifyBiometrics: async () => Boolean(flags.hasBiometrics) && !flags.rejectsAuthentication,
    verifyDeviceOwner: async () => !flags.rejectsAuthentication
  };
}
