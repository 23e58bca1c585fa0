import { foldText } from "../search/foldText";
import { mentionsSelfHarm } from "../support/supportCheck";
import { extractRoots } from "./keywords";

// Several times what a Memory holds.
const CANDIDATE_COUNT = 100;
// Applied to each further note of one kind, so that grief does not displace all good news.
const REPEAT_DISCOUNT = 0.85;
const MAX_SHARED_ROOT_FRACTION = 0.7;

/** Without the notes whose key passage says what an earlier one of `notes` says. */
function removeDuplicates(notes) {
  const rootSets = [];
  return notes.filter(({ keyPassage }) => {
    const roots = extractRoots(foldText(keyPassage.text));
    const isDuplicate = rootSets.some((otherRoots) => {
      const sharedCount = [...roots].filter((root) => otherRoots.has(root)).length;
      return sharedCount > MAX_SHARED_ROOT_FRACTION * Math.max(roots.size, otherRoots.size);
    });
    if (!isDuplicate) rootSets.push(roots);
    return !isDuplicate;
  });
}

/** The strongly felt ones among `notes`, those most worth remembering first. */
export function rankLastingNotes(notes) {
  const candidates = notes
    .filter((note) => note.weight > 0)
    .sort((left, right) => right.weight - left.weight)
    .slice(0, CANDIDATE_COUNT)
    // The model may refuse a prompt that mentions self-harm, so such a note must not last.
    .filter((note) => !mentionsSelfHarm(note.text));

  const countsByKind = new Map();
  return removeDuplicates(candidates)
    .map((note) => {
      const kind = note.keyPassage.kind ?? note.entry.mood;
      const earlierCount = countsByKind.get(kind) ?? 0;
      countsByKind.set(kind, earlierCount + 1);
      return { note, rank: note.weight * REPEAT_DISCOUNT ** earlierCount };
    })
    .sort((left, right) => right.rank - left.rank)
    .map(({ note }) => note);
}
