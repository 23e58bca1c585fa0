/** Sharing as a browser download. */
export const downloadSharing = {
  async shareFile({ uri, fileName }) {
    // The printer's stand-in writes HTML, because a page cannot make a PDF.
    const download = fileName.replace(/\.pdf$/, ".html");
    Object.assign(document.createElement("a"), { href: uri, download }).click();
  }
};
