const JPEG_END_MARKER = [0xff, 0xd9];

function startsWithBytes(bytes, prefix) {
  if (prefix.length > bytes.length) return false;
  for (let index = 0; index < prefix.length; index += 1) {
    if (bytes[index] !== prefix[index]) return false;
  }
  return true;
}

function hasJpegEnd(bytes) {
  return startsWithBytes(bytes.subarray(-JPEG_END_MARKER.length), JPEG_END_MARKER);
}

/**
 * A photo file never changes, so one of two different copies is damaged. That is the local one,
 * unless the backup was made from a file that was already cut off.
 */
export function isLocalPhotoDamaged(localBytes, backupBytes) {
  if (startsWithBytes(localBytes, backupBytes)) return false;
  return hasJpegEnd(backupBytes) || !hasJpegEnd(localBytes);
}
