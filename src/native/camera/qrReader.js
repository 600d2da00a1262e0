const EXPIRY_MS = 1000;
// The decoder loads with the first frame, and needs a sharper image than the model.
const WARM_UP_MS = 1000;
// Android scans a frame after the frame processor, and delivers the next frame
// when that scan ends. The scan's event can arrive after that frame does.
const CONFIRMATION_FRAME_COUNT = 2;

/**
 * The QR codes that one mounted camera sees. The code scanner reports codes but
 * never their absence, so absence is inferred from time and from frames.
 */
export function createQrReader(waitForFrame) {
  let scannedCodes = [];
  let warmUpEndsAt = 0;

  function getRecentCodes() {
    const now = performance.now();
    return scannedCodes.filter(({ scannedAt }) => now - scannedAt < EXPIRY_MS);
  }

  // Each code expires separately, because a scan can miss one of several.
  function handleCodesScanned(codes) {
    const scannedAt = performance.now();
    const texts = codes.map(code => code.value ?? null);
    scannedCodes = [
      ...texts.map(text => ({ text, scannedAt })),
      ...getRecentCodes().filter(({ text }) => !texts.includes(text)),
    ];
  }

  function startWarmUp() {
    warmUpEndsAt = performance.now() + WARM_UP_MS;
  }

  function isAbsenceConfirmed(frameCount) {
    return (
      frameCount >= CONFIRMATION_FRAME_COUNT &&
      performance.now() >= warmUpEndsAt
    );
  }

  async function readQrTexts() {
    let frameCount = 0;
    while (
      getRecentCodes().length === 0 &&
      !isAbsenceConfirmed(frameCount) &&
      (await waitForFrame())
    ) {
      frameCount += 1;
    }
    return getRecentCodes().map(({ text }) => text);
  }

  return {
    codeScanner: { codeTypes: ['qr'], onCodeScanned: handleCodesScanned },
    startWarmUp,
    readQrTexts,
  };
}
