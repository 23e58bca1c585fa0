function downloadFile(uri, fileName) {
  Object.assign(document.createElement("a"), { href: uri, download: fileName }).click();
}

/** Sharing as a browser download. */
export const downloadSharing = {
  // The printer's stand-in writes HTML, because a page cannot make a PDF.
  shareFile: async ({ uri, fileName }) => downloadFile(uri, fileName.replace(/\.pdf$/, ".html")),
  shareText: async ({ title, text }) =>
    downloadFile(URL.createObjectURL(new Blob([text])), `${title}.txt`)
};
