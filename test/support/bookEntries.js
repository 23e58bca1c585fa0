import { createRange } from "../../utils/collections";

let photoCount = 0;

/** Large 4:3 photos above the text. */
export function buildPhotos(count) {
  return createRange(count).map(() => {
    photoCount += 1;
    const id = `photo-${photoCount}`;
    return {
      id,
      fileName: `${id}.jpg`,
      width: 2048,
      height: 1536,
      size: "large",
      position: "above"
    };
  });
}

export function buildBookEntry({ photos = [], letter = null, ...fields } = {}) {
  const entry = { entryDate: "2027-01-07", title: "", body: "A day", mood: null, ...fields };
  return { entry, photos, letter };
}
