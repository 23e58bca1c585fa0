export function createFakeSystemSettings() {
  let openCount = 0;
  return {
    async openSettings() {
      openCount += 1;
    },
    getOpenCount: () => openCount
  };
}
