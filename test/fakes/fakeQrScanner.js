/** Returns the texts of the codes in the fake camera's current frame. */
export function createFakeQrScanner(camera) {
  return { readQrTexts: async () => camera.frame.qrTexts };
}
