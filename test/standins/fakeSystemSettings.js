/** Stands for a tablet, which has no dialer. */
export function createFakeSystemSettings() {
  let openCount = 0;
  return {
    async openSettings() {
      openCount += 1;
    },
    async openDialer(phoneNumber) {
      throw new Error(`Unable to open URL: tel:${phoneNumber}`);
    },
    getOpenCount: () => openCount
  };
}
