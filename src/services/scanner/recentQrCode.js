const RETENTION_MS = 5000;

/** Remembers the last code while it is being spoken, and briefly afterwards. */
export function createRecentQrCode(speaker) {
  let recentCode = null;

  function rememberText(text) {
    const code = { text, expiresAt: Infinity };
    recentCode = code;
    speaker.waitForPhraseEnd().then(() => {
      code.expiresAt = Date.now() + RETENTION_MS;
    });
  }

  function getText() {
    return recentCode && Date.now() < recentCode.expiresAt
      ? recentCode.text
      : null;
  }

  function clearText() {
    recentCode = null;
  }

  return { rememberText, getText, clearText };
}
