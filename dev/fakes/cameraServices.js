export function createFakeCameraServices() {
  return {
    photoFiles: { listFileNames: async () => [], deleteFile: async () => {} },
  };
}
