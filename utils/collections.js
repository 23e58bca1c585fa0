export function splitIntoChunks(items, chunkSize) {
  const chunks = [];
  for (let start = 0; start < items.length; start += chunkSize) {
    chunks.push(items.slice(start, start + chunkSize));
  }
  return chunks;
}

/** Binary search: the first index at which `isBefore(index)` is false, or `length`. */
export function findLowerBoundIndex(length, isBefore) {
  let low = 0;
  let high = length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (isBefore(middle)) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** The index of the first of the sorted `items` for which `isBefore(item)` is false. */
export function findLowerBound(items, isBefore) {
  return findLowerBoundIndex(items.length, (index) => isBefore(items[index]));
}

/** Orders by UTF-16 code unit, so the result is the same in every locale. */
export function compareStrings(left, right) {
  if (left === right) return 0;
  return left < right ? -1 : 1;
}

export function createRange(length) {
  return Array.from({ length }, (_value, index) => index);
}

export function sumBy(items, getValue) {
  return items.reduce((sum, item) => sum + getValue(item), 0);
}
