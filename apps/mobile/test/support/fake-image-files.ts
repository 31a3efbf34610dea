export function createFakeImageFiles() {
  return {
    downloadImage: jest.fn(async (_request, fileName) => `file:///cache/${fileName}`),
    saveToGallery: jest.fn(async () => 'saved'),
    deleteDownloads: jest.fn(async () => {}),
  };
}
