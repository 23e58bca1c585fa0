/** Sharing as a browser download. */
export const downloadSharing = {
  async shareFile({ uri, fileName }) {
    Object.assign(document.createElement("a"), { href: uri, download: fileName }).click();
  }
};
