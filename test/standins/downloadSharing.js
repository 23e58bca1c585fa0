/** Sharing as a browser download. */
export const downloadSharing = {
  async shareZipFile({ uri, fileName }) {
    Object.assign(document.createElement("a"), { href: uri, download: fileName }).click();
  }
};
