export function createFakeScreenPrivacy() {
  let isProtected = false;
  return {
    async setProtected(value) {
      isProtected = value;
    },
    isProtected: () => isProtected
  };
}
