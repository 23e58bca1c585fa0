import { collapseWhitespace, truncateText } from "../../utils/text";

const MAX_NAME_LENGTH = 28;

/** The quoted title or opening words of an entry, or null when it has only photos. */
export function getPageName({ title, body }) {
  const words = truncateText(title || collapseWhitespace(body), MAX_NAME_LENGTH);
  return words === "" ? null : `“${words}”`;
}
