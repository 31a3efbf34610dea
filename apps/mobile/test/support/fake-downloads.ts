export function createFakeDownloads() {
  return {
    downloadFile: jest.fn(async (_request, fileName) => `file:///cache/${fileName}`),
    saveToGallery: jest.fn(async () => 'saved'),
    deleteDownloads: jest.fn(async () => {}),
  };
}
