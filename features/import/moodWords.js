import { MOODS } from "../../constants/moods";

// Daylio's five defaults, and the Apple Journal feelings that have one clear counterpart.
const MOODS_BY_WORD = new Map([
  ...MOODS.map((mood) => [mood, mood]),
  ...Object.entries({
    rad: "happy",
    good: "happy",
    joyful: "happy",
    peaceful: "calm",
    thankful: "grateful",
    meh: "neutral",
    indifferent: "neutral",
    drained: "tired",
    bad: "sad",
    awful: "sad"
  })
]);

/** The one mood that the comma-separated `moodWords` name, or null for none or several. */
export function findMood(moodWords) {
  const words = moodWords.normalize("NFKC").toLowerCase().split(/[,.]/);
  const moods = new Set(words.map((word) => MOODS_BY_WORD.get(word.trim())).filter(Boolean));
  return moods.size === 1 ? [...moods][0] : null;
}
