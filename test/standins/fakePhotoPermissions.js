/** Reads `flags.deniesPhotos` and `flags.lacksCamera` on each call. */
export function createFakePhotoPermissions(flags) {
  const requestAccess = async () => !flags.deniesPhotos;
  return {
    requestLibraryAccess: requestAccess,
    requestCameraAccess: requestAccess,
    hasCamera: async () => !flags.lacksCamera
  };
}
