import { collapseWhitespace, formatNumber, truncateText } from "../../utils/text";

const MAX_NAME_LENGTH = 32;

function getPageName({ title, body, entryDate }, { formatShortDate }) {
  const words = truncateText(title || collapseWhitespace(body), MAX_NAME_LENGTH);
  const date = formatShortDate(entryDate);
  return words === "" ? date : `“${words}” (${date})`;
}

/** The names of the first `maxCount` of `entries`, followed by the number of the others. */
export function listPageNames(entries, maxCount, dates) {
  const names = entries.slice(0, maxCount).map((entry) => getPageName(entry, dates));
  const otherCount = entries.length - names.length;
  return otherCount > 0 ? [...names, `and ${formatNumber(otherCount)} more`] : names;
}
