/** Copies the source's bytes instead of resizing. A missing source counts as undecodable. */
export function createFakeImageProcessor(disk, crypto) {
  return {
    async resizeImage(sourceUri) {
      const bytes = await disk.readUri(sourceUri);
      if (!bytes) throw new Error(`Cannot decode sourceUri=${sourceUri}`);
      const path = `cache/${crypto.createUuid()}`;
      await disk.writeFile(path, bytes);
      return { uri: await disk.resolveUri(path), width: 400, height: 300 };
    }
  };
}
