import { getDueAt } from "../letters/dueTime";

// Holds no diary text, and is true whether or not the letter has been written by then.
const CONTENT = { title: "Good morning", body: "Open Dear Morrow for your pen pal's reply." };

/** One notification for each coming morning on which one of `letters` is due. */
export function listLetterNotifications({ letters, now, timeZone }) {
  const entryIdsByDueAt = new Map(
    letters.map((letter) => [getDueAt(letter, timeZone), letter.entryId])
  );
  return [...entryIdsByDueAt]
    .filter(([dueAt]) => dueAt > now.toISOString())
    .map(([dueAt, entryId]) => ({ ...CONTENT, id: `letter-${dueAt}-${entryId}`, dueAt, entryId }));
}
