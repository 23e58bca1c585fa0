import fc from "fast-check";
import { DomUtils, parseDocument } from "htmlparser2";
import { TYPEFACES } from "../../constants/typefaces";
import { createBookEntry, omitLetter } from "../../features/book/bookEntries";
import { createBookPrinter } from "../../features/book/bookPrinter";
import { resolveDiaryTypeface } from "../../features/fonts/typeface";
import { concatBytes, decodeText, encodeText } from "../../utils/bytes";
import { createDateFormatter } from "../../utils/dateFormatter";
import { buildBookEntry, buildPhotos } from "../support/bookEntries";
import { TTF_BYTES } from "../support/fontFiles.cjs";
import { seedEntries } from "../support/seedEntries";
import {
  createCachedFile,
  createDeferred,
  launchRuntime,
  writeEntry
} from "../support/testRuntime";

const YEAR_RANGE = { firstDateKey: "2027-01-01", lastDateKey: "2027-12-31" };
const dateFormatter = createDateFormatter({ languageTag: "en-US", timeZone: "UTC" });

let runtime;
let controller;

beforeEach(async () => {
  runtime = await launchRuntime();
});

function buildOptions(typeface = TYPEFACES.serif) {
  controller = new AbortController();
  return { typeface, dateFormatter, signal: controller.signal, onProgress: () => {} };
}

function printYear(bookEntries, typeface) {
  const volume = { bookEntries, range: YEAR_RANGE, number: null };
  return createBookPrinter(runtime).printVolume(volume, buildOptions(typeface));
}

async function storePhotos(photos) {
  for (const { id, fileName } of photos) {
    await runtime.files.writeBytes(`photos/${fileName}`, encodeText(id));
  }
  return photos;
}

/** The elements of the printed HTML whose tag or class is `name`. */
async function findElements(pdf, name) {
  const document = parseDocument(decodeText(await runtime.disk.readUri(pdf.uri)));
  const isMatch = (element) => element.name === name || element.attribs.class === name;
  return DomUtils.findAll(isMatch, document.children);
}

async function listTexts(pdf, name) {
  return (await findElements(pdf, name)).map(DomUtils.textContent);
}

async function listPrintedPhotoIds(pdf) {
  return (await findElements(pdf, "img")).map(({ attribs }) => atob(attribs.src.split(",")[1]));
}

function listTemporaryPaths() {
  return [...runtime.disk.contents.keys()].filter((path) => /^(tmp|cache)\//.test(path));
}

/** Makes each encoded photo as large as a 4:3 JPEG of `bytesPerPixel` would be. */
function simulateEncoder(bytesPerPixel) {
  return jest
    .spyOn(runtime.imageProcessor, "resizeImage")
    .mockImplementation(async (_uri, edge) => {
      const bytes = new Uint8Array(Math.round(edge * edge * 0.75 * bytesPerPixel));
      return { uri: await createCachedFile(runtime, bytes) };
    });
}

describe("a book's content", () => {
  test("has a cover and an opening for each written month", async () => {
    const dateKeys = ["2027-01-01", "2027-01-07", "2027-03-02"];
    const pdf = await printYear(dateKeys.map((entryDate) => buildBookEntry({ entryDate })));

    expect(await listTexts(pdf, "h1")).toEqual(["2027"]);
    expect(await listTexts(pdf, "h2")).toEqual(["January", "March"]);
    expect(await listTexts(pdf, "date")).toEqual([
      "Friday, January 1",
      "Thursday, January 7",
      "Tuesday, March 2"
    ]);
  });

  test("has a seal only where there is a mood", async () => {
    const pdf = await printYear([buildBookEntry({ mood: "calm" }), buildBookEntry()]);

    const seals = await findElements(pdf, "seal");
    expect(seals.map((seal) => seal.attribs["aria-label"])).toEqual(["Calm"]);
  });

  test("has a delivered letter unless letters are left out", async () => {
    const fields = { entryDate: "2027-01-01", body: "Soup", letter: { body: "Dear you" } };
    const [entry] = await seedEntries(runtime, [fields]);
    const bookEntry = createBookEntry(runtime.store, entry);

    expect(await listTexts(await printYear([bookEntry]), "text")).toEqual(["Soup", "Dear you"]);
    expect(await listTexts(await printYear([omitLetter(bookEntry)]), "text")).toEqual(["Soup"]);
  });

  test("has no letter that is still on its way", async () => {
    const entry = await writeEntry(runtime, { body: "Soup", wantsReply: true });

    expect(createBookEntry(runtime.store, entry).letter).toBeNull();
  });

  test("keeps any title, text, letter and name as text", async () => {
    const fragments = ["<script>", "</p>", "<img src=x>", "&amp;", `"'`, "<!--", "日記🙂", "$&"];
    const text = fc
      .array(fc.constantFrom(...fragments), { minLength: 1 })
      .map((parts) => parts.join(""));
    const property = fc.asyncProperty(text, async (value) => {
      const letter = { body: value, penPalName: value };
      const pdf = await printYear([buildBookEntry({ title: value, body: value, letter })]);

      expect(await listTexts(pdf, "text")).toEqual([value, value, value]);
      expect(await listTexts(pdf, "signature")).toEqual([value]);
    });
    await fc.assert(property, { seed: 18, numRuns: 40 });
  });

  test("is one entry with its full date and no cover when a page is shared", async () => {
    const pdf = await createBookPrinter(runtime).printEntry(buildBookEntry(), buildOptions());

    expect(pdf.fileName).toBe("dear-morrow-2027-01-07.pdf");
    expect(await findElements(pdf, "cover")).toEqual([]);
    expect(await listTexts(pdf, "date")).toEqual(["Thursday, January 7, 2027"]);
  });

  test("leaves its margins to a printer that has no page rules", async () => {
    runtime.printer.supportsPageRules = false;
    const printToFile = jest.spyOn(runtime.printer, "printToFile");

    await printYear([buildBookEntry()]);

    expect(printToFile).toHaveBeenCalledWith({
      html: expect.not.stringContaining("@page"),
      width: 420,
      height: 595,
      margins: { top: 40, right: 40, bottom: 50, left: 40 }
    });
  });
});

describe("a book's photos", () => {
  test("are in the order of the page", async () => {
    const [first, second] = await storePhotos(buildPhotos(2));
    const photos = [{ ...first, position: "below" }, second];

    const pdf = await printYear([buildBookEntry({ photos })]);

    expect(await listPrintedPhotoIds(pdf)).toEqual([second.id, first.id]);
  });

  test("have 300 dots an inch when there are few", async () => {
    const resizeImage = simulateEncoder(0.15);

    await printYear([buildBookEntry({ photos: await storePhotos(buildPhotos(1)) })]);

    // The text is 120 mm wide.
    expect(resizeImage.mock.calls.map(([, edge]) => edge)).toEqual([1417]);
  });

  test("are counted when one is missing", async () => {
    const photos = buildPhotos(2);
    await storePhotos([photos[1]]);

    const pdf = await printYear([buildBookEntry({ photos })]);

    expect(pdf.missingPhotoCount).toBe(1);
    expect(await listPrintedPhotoIds(pdf)).toEqual([photos[1].id]);
  });

  test("are counted when one cannot be decoded", async () => {
    const photos = await storePhotos(buildPhotos(2));
    jest.spyOn(runtime.imageProcessor, "resizeImage").mockRejectedValueOnce(new Error("Bad JPEG"));

    expect((await printYear([buildBookEntry({ photos })])).missingPhotoCount).toBe(1);
  });

  test("shrink to fit the printer beside the largest font that can be imported", async () => {
    const padding = new Uint8Array(10 * 1024 * 1024 - TTF_BYTES.length);
    const uri = await createCachedFile(runtime, concatBytes([TTF_BYTES, padding]));
    await runtime.customFont.importFont({ name: "Large.ttf", uri });
    const typeface = resolveDiaryTypeface("custom", runtime.customFont.getState().loadedFont);
    const photos = await storePhotos(buildPhotos(10));
    simulateEncoder(3);

    const pdf = await printYear([buildBookEntry({ photos })], typeface);

    expect(pdf.missingPhotoCount).toBe(0);
    expect((await runtime.disk.readUri(pdf.uri)).length).toBeGreaterThan(14e6);
  });
});

describe("temporary files", () => {
  test("are only the latest PDF", async () => {
    await createBookPrinter(runtime).printEntry(buildBookEntry(), buildOptions());
    await printYear([buildBookEntry({ photos: await storePhotos(buildPhotos(2)) })]);

    expect(listTemporaryPaths()).toEqual(["tmp/export/book/dear-morrow-2027.pdf"]);
  });

  test("are gone after a relaunch", async () => {
    await printYear([buildBookEntry()]);

    await launchRuntime(runtime);

    expect(listTemporaryPaths()).toEqual([]);
  });

  test("are gone when the printer fails halfway", async () => {
    jest.spyOn(runtime.printer, "printToFile").mockImplementation(async () => {
      await runtime.files.writeBytes("cache/Print/partial.pdf", encodeText("%PDF"));
      throw new Error("PdfWriteException");
    });

    await expect(printYear([buildBookEntry()])).rejects.toThrow("PdfWriteException");

    expect(listTemporaryPaths()).toEqual([]);
  });

  test("are gone when a cancelled print ends", async () => {
    const output = createDeferred();
    jest.spyOn(runtime.printer, "printToFile").mockImplementation(() => {
      controller.abort();
      return output.promise;
    });

    expect(await printYear([buildBookEntry()])).toBeNull();
    output.resolve(await createCachedFile(runtime, "%PDF"));
    await new Promise(setImmediate);

    expect(listTemporaryPaths()).toEqual([]);
  });
});
