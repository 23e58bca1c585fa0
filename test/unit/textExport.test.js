import fc from "fast-check";
import MarkdownIt from "markdown-it";
import { MOODS } from "../../constants/moods";
import { deleteEntry } from "../../features/diary/trash";
import { exportText } from "../../features/textExport/exportText";
import { unzipBytes } from "../support/backups";
import { importFile, importOnNewDevice, listPages } from "../support/imports";
import { seedEntries } from "../support/seedEntries";
import { createCachedFile, launchRuntime, listBodies, writeEntry } from "../support/testRuntime";

const entryDate = "2026-03-14";

async function exportFile(runtime) {
  return { content: await runtime.files.readBytes((await exportText(runtime)).path) };
}

async function exportAndUnzip(runtime) {
  return unzipBytes((await exportFile(runtime)).content);
}

/** Each photo of `fieldsList` is `{ size, position }`. The last one of an entry is its cover. */
async function launchWithEntries(fieldsList) {
  const runtime = await launchRuntime();
  async function createPhoto(layout) {
    const uri = await createCachedFile(runtime, runtime.crypto.createUuid());
    return { ...(await runtime.photoStorage.importPhoto(uri)), ...layout };
  }
  async function addPhotoFiles({ photos: layouts = [], ...fields }) {
    const photos = await Promise.all(layouts.map(createPhoto));
    return { entryDate, ...fields, photos, coverPhotoId: photos.at(-1)?.id ?? null };
  }
  await seedEntries(runtime, await Promise.all(fieldsList.map(addPhotoFiles)));
  return runtime;
}

function listLayouts({ store }) {
  return store
    .getTimeline()
    .map((entry) =>
      store
        .getEntryPhotos(entry.id)
        .map(({ id, size, position }) => [size, position, id === entry.coverPhotoId])
    );
}

test("pages, photos and letters are named by their date alone", async () => {
  const runtime = await launchWithEntries([
    { title: "../a:b", body: "One", photos: [{ size: "large", position: "above" }] },
    { body: "Two", letter: { body: "Reply" } }
  ]);

  expect(Object.keys(await exportAndUnzip(runtime))).toEqual([
    "2026/photos/2026-03-14_photo1.jpg",
    "2026/2026-03-14.md",
    "2026/2026-03-14_2.md",
    "2026/2026-03-14_2_letter.md"
  ]);
});

test.each([
  [
    "markup as text, on its own lines",
    { title: "*Rain*", body: "# <script>a</script>\n![](http://x/y) &lt;\n---" },
    "<h1>*Rain*</h1>\n<p># &lt;script&gt;a&lt;/script&gt;<br>\n![](http://x/y) &amp;lt;<br>\n---</p>\n"
  ],
  ["an indented paragraph as prose", { body: "    *So* good" }, "<p>    *So* good</p>\n"],
  ["numbers unchanged", { body: "3. Mai\n17. Mai" }, "<p>3. Mai<br>\n17. Mai</p>\n"],
  ["a list as a list", { body: "1. Tea\n2. Jam" }, "<ol>\n<li>Tea</li>\n<li>Jam</li>\n</ol>\n"],
  ["the last # of a title", { title: "Room #", body: "Tea" }, "<h1>Room #</h1>\n<p>Tea</p>\n"],
  ["CRLF as one line break", { body: "One\r\nTwo" }, "<p>One<br>\nTwo</p>\n"]
])("a Markdown viewer shows %s", async (_description, fields, expectedHtml) => {
  const files = await exportAndUnzip(await launchWithEntries([fields]));

  const [, content] = String(files["2026/2026-03-14.md"]).split("\n---\n");

  expect(new MarkdownIt({ html: true }).render(content)).toBe(expectedHtml);
});

test("a letter's file holds its text", async () => {
  const runtime = await launchWithEntries([{ body: "Text", letter: { body: "Dear you, hello." } }]);

  expect(String((await exportAndUnzip(runtime))["2026/2026-03-14_letter.md"])).toMatch(
    /# A letter from Sunny\n\nDear you, hello\.\n$/
  );
});

test("a deleted page is not exported", async () => {
  const runtime = await launchWithEntries([{ body: "Secret" }]);
  await deleteEntry(runtime.store, runtime.store.getTimeline()[0].id);

  expect(await exportAndUnzip(runtime)).toEqual({});
});

test("a photo that is not on the device is counted", async () => {
  const runtime = await launchRuntime();
  const entry = await writeEntry(runtime, { body: "Text", photoContents: ["a"] });
  await runtime.files.deleteFile(`photos/${entry.coverPhotoId}.jpg`);

  expect((await exportText(runtime)).absentFileCount).toBe(1);
});

test("a cancelled export leaves no file", async () => {
  const runtime = await launchWithEntries([{ body: "Text" }]);

  await expect(exportText(runtime, { signal: AbortSignal.abort() })).rejects.toMatchObject({
    reason: "cancelled"
  });

  expect(await runtime.files.listFileNames("tmp")).toEqual([]);
});

test("any diary comes back with the same dates, titles, text, moods, photos and layout", async () => {
  const piece = fc.constantFrom(
    ..."a \\ * _ ` # > - = | ~ & &amp; [ ]( <b> ![](a.jpg) --- date: 1. 7) &#32; é e\u0301 月 ש 🌙".split(
      " "
    ),
    " ",
    "  ",
    "\t",
    "\n",
    "\n\n",
    "# "
  );
  const text = fc.string({ unit: piece });
  const photo = fc.record({
    size: fc.constantFrom("large", "small"),
    position: fc.constantFrom("above", "below")
  });
  const fields = fc
    .record({
      entryDate: fc.constantFrom("1999-12-31", "2026-03-04"),
      title: text,
      body: text,
      mood: fc.constantFrom(null, ...MOODS),
      photos: fc.array(photo, { maxLength: 3 })
    })
    .filter(({ body, photos }) => body.trim() !== "" || photos.length > 0);
  await fc.assert(
    fc.asyncProperty(fc.array(fields, { minLength: 1 }), async (fieldsList) => {
      const source = await launchWithEntries(fieldsList);
      const destination = await launchRuntime();

      await importFile(destination, await exportFile(source));

      expect(listPages(destination)).toEqual(listPages(source));
      expect(listLayouts(destination)).toEqual(listLayouts(source));
    }),
    { seed: 18, numRuns: 60 }
  );
});

test("exported photos are not encoded again", async () => {
  const source = await launchWithEntries([{ photos: [{ size: "large", position: "above" }] }]);
  const destination = await launchRuntime();
  const resizeImage = jest.spyOn(destination.imageProcessor, "resizeImage");

  const { photoCount } = await importFile(destination, await exportFile(source));

  expect(photoCount).toBe(1);
  expect(resizeImage).not.toHaveBeenCalled();
});

test("letters are reported, and do not become pages", async () => {
  const source = await launchWithEntries([{ body: "Text", letter: { body: "Reply" } }]);

  const { pages, omissions } = await importOnNewDevice(await exportFile(source));

  expect(pages).toMatchObject([{ body: "Text" }]);
  expect(omissions).toEqual({ letter: { count: 1, examples: [] } });
});

test("importing an export into its own diary adds nothing, even after an edit", async () => {
  const runtime = await launchWithEntries([{ body: "Text" }]);
  const file = await exportFile(runtime);
  await writeEntry(runtime, { entryId: runtime.store.getTimeline()[0].id, body: "Edited" });

  await importFile(runtime, file);

  expect(listBodies(runtime)).toEqual(["Edited"]);
});
