import { formatCount } from "../../utils/text";
import { listPageNames } from "./pageNames";

const MAX_NAME_COUNT = 2;

/** The `{ title, message }` that counts and names the pages of which `copies` were kept. */
export function describeConflicts(copies, dates) {
  const pages = [...new Map(copies.map((copy) => [copy.copiedFromId ?? copy.id, copy])).values()];
  const names = listPageNames(pages, MAX_NAME_COUNT, dates).join(", ");
  const keptVersions = copies.length === 1 ? "The other version is" : "The other versions are";
  return {
    title: `${formatCount(pages.length, "page was", "pages were")} changed in two places`,
    message: `${names}. ${keptVersions} in Recently deleted.`
  };
}
