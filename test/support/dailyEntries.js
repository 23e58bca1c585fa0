/** Adds "Page 1" on 6 January 2027, "Page 2" on the day before, and so on. */
export function addDailyEntries(app, entryCount) {
  const entries = Array.from({ length: entryCount }, (_value, index) => ({
    entryDate: new Date(Date.UTC(2027, 0, 6 - index)).toISOString().slice(0, 10),
    title: `Page ${index + 1}`,
    body: "We sat in the little café by the bridge."
  }));
  return app.callDev("addEntries", entries);
}
