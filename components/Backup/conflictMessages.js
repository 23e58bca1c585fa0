import { formatCount, formatNumber } from "../../utils/text";
import { getPageName } from "./pageNames";

const MAX_NAME_COUNT = 2;

/** The `{ title, message }` that counts and names the pages of which `copies` were kept. */
export function describeConflicts(copies, dates) {
  const pages = [...new Map(copies.map((copy) => [copy.copiedFromId ?? copy.id, copy])).values()];
  const names = pages
    .slice(0, MAX_NAME_COUNT)
    .map((page) => getPageName(page) ?? dates.formatShortDate(page.entryDate))
    .join(", ");
  const otherCount = pages.length - MAX_NAME_COUNT;
  const others = otherCount > 0 ? ` and ${formatNumber(otherCount)} more` : "";
  return {
    title: `${formatCount(pages.length, "page")} changed in two places`,
    message: `${names}${others}. See the other version${copies.length === 1 ? "" : "s"}.`
  };
}
