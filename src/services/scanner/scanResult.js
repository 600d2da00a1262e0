import { formatQrPhrase } from '../qr/qrText';
import { filterDetections, summarizeDetections } from './summary';

// Each function returns a ScanResult. Guidance replaces the default `spokenText`.

export function createQrResult(qrText, spokenText = formatQrPhrase(qrText)) {
  return { kind: 'qr', qrText, detections: [], spokenText, at: Date.now() };
}

export function createObjectResult(
  detections,
  spokenText = summarizeDetections(detections),
) {
  const kind = detections.length > 0 ? 'objects' : 'none';
  return { kind, qrText: null, detections, spokenText, at: Date.now() };
}

/** The result for an observation from `scanFrame`, with default settings. */
export function createScanResult({ qrText, detections }) {
  return qrText === null
    ? createObjectResult(filterDetections(detections))
    : createQrResult(qrText);
}
