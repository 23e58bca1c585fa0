import { loadAppModule, PROJECT_DIRECTORY, readDataSet } from "./evalSupport.mjs";

const { createSeededRandom } = loadAppModule(PROJECT_DIRECTORY, "utils/random.js");

const ORDINARY_SENTENCES = readDataSet("ordinaryDays").flatMap(({ language, mood, sentences }) =>
  sentences.map((body) => ({ language, mood, body }))
);
const SIDE_EVENTS = readDataSet("sideEvents");
const SIDE_EVENT_INTERVAL_DAYS = 37;

/**
 * One entry for each day of `story`. Days that it does not script are ordinary ones, with a side
 * event now and then. With `corpusBodies`, an English story's ordinary days are consecutive bodies.
 */
export function buildStoryEntries(story, corpusBodies) {
  const getRandom = createSeededRandom(story.dayCount * 1000 + story.fact.day);
  const pickIndex = (items) => Math.floor(getRandom() * items.length);
  const pickItem = (items) => items[pickIndex(items)];
  const isInLanguage = ({ language }) => language === story.language;
  const sentences = ORDINARY_SENTENCES.filter(isInLanguage);
  const sideEvents = SIDE_EVENTS.filter(isInLanguage);
  const bodies = story.language === "en" ? corpusBodies : undefined;
  const corpusOffset = bodies && pickIndex(bodies);

  function buildOrdinaryEntry(day) {
    const items = Array.from({ length: 2 + (day % 3) }, () => pickItem(sentences));
    const threadSentences = story.threads
      .filter(({ firstDay, lastDay }) => firstDay <= day && day <= lastDay)
      .filter(({ firstDay, intervalDays }) => (day - firstDay) % intervalDays === 0)
      .map((thread) => pickItem(thread.sentences));
    const filler =
      bodies?.[(corpusOffset + day) % bodies.length] ?? items.map(({ body }) => body).join(" ");
    return { mood: items[0].mood, body: [...threadSentences, filler].join(" ") };
  }

  function buildEntry(day) {
    if (day === story.dayCount) return story.lastPage;
    const scripted = [story.fact, ...story.pages].find((page) => page.day === day);
    if (scripted) return scripted;
    const hasSideEvent = day % SIDE_EVENT_INTERVAL_DAYS === 0 && sideEvents.length > 0;
    return hasSideEvent ? sideEvents.splice(pickIndex(sideEvents), 1)[0] : buildOrdinaryEntry(day);
  }

  return Array.from({ length: story.dayCount }, (_value, index) => {
    const { body, mood, note } = buildEntry(index + 1);
    return { body, note, mood: story.usesMoods ? mood : null };
  });
}
