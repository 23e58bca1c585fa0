/** What the screens say about each format that has a reader. */
export const SOURCES = {
  dayOne: {
    name: "Day One",
    icon: "bookmark-outline",
    fileHint: "The zip of its JSON export."
  },
  appleJournal: {
    name: "Apple Journal",
    icon: "notebook-outline",
    fileHint: "The zip of its exported entries."
  },
  journey: {
    name: "Journey",
    icon: "compass-outline",
    fileHint: "The zip of its export or backup."
  },
  daylio: { name: "Daylio", icon: "emoticon-outline", fileHint: "Its CSV export." },
  datedText: {
    name: "Text files",
    icon: "file-document-outline",
    fileHint: "Markdown or plain text with the date in its name: one file, or a zip of them."
  }
};
