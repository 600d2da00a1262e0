import { createTimer } from '../../utils/timers';
import { truncateQrText } from '../qr/qrText';

const BANNER_DURATION_MS = 5000;

/** Writes the part of the scanner state that the Camera screen draws. */
export function createResultDisplay(store) {
  const bannerTimer = createTimer();

  function showResult(result) {
    store.setState({ result });
  }

  function showBanner(text) {
    store.setState({ bannerText: truncateQrText(text) });
    bannerTimer.start(BANNER_DURATION_MS, () =>
      store.setState({ bannerText: null }),
    );
  }

  function clearDisplay() {
    bannerTimer.cancel();
    store.setState({ result: null, bannerText: null });
  }

  return { showResult, showBanner, clearDisplay };
}
