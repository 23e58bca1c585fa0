import { toYearKey } from "../../utils/dates";
import { truncateText } from "../../utils/text";

const SAMPLE_LENGTH = 160;
const SAMPLE_LINE_COUNT = 5;

/** A page with more of a title, a mood and text shows more of how the import will look. */
function scorePage({ title, mood, body }) {
  return (
    Number(title !== "") + Number(mood !== null) + 2 * Math.min(body.length / SAMPLE_LENGTH, 1)
  );
}

/** What the preview says about a `plan` with at least one page. */
export function summarizePlan({ pages }) {
  const years = [...new Set(pages.map((page) => toYearKey(page.entryDate)))].sort();
  const { id, entryDate, createdAt, title, mood, body } = pages.reduce((best, page) =>
    scorePage(page) > scorePage(best) ? page : best
  );
  const openingLength = body.split("\n", SAMPLE_LINE_COUNT).join("\n").length;
  return {
    firstYear: years[0],
    lastYear: years[years.length - 1],
    pageCount: pages.length,
    photoCount: pages.reduce((sum, page) => sum + page.photos.length, 0),
    sampleEntry: {
      id,
      entryDate,
      createdAt,
      title,
      mood,
      body: truncateText(body, Math.min(openingLength, SAMPLE_LENGTH))
    }
  };
}
