import { formatQrPhrase } from '../qr/qrText';
import { filterDetections, summarizeDetections } from './summary';

/** Turns an observation from `scanFrame` into a ScanResult. */
export function createScanResult(
  { qrText, detections },
  { describeQr = formatQrPhrase, describeObjects = summarizeDetections } = {},
) {
  const at = Date.now();
  if (qrText !== null) {
    const spokenText = describeQr(qrText);
    return { kind: 'qr', qrText, detections: [], spokenText, at };
  }
  const confidentDetections = filterDetections(detections);
  return {
    kind: confidentDetections.length > 0 ? 'objects' : 'none',
    qrText: null,
    detections: confidentDetections,
    spokenText: describeObjects(confidentDetections),
    at,
  };
}
