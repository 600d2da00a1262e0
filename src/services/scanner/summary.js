const MIN_SCORE = 0.5;
const MAX_SPOKEN_LABELS = 5;

export function filterDetections(detections) {
  return detections.filter(detection => detection.score >= MIN_SCORE);
}

/** The labels to speak, as `{ label, labelId, count }`, highest score first. */
export function groupDetections(detections) {
  const groupsByLabel = new Map();
  const sortedDetections = [...detections].sort((a, b) => b.score - a.score);
  for (const { label, labelId } of sortedDetections) {
    const count = (groupsByLabel.get(label)?.count ?? 0) + 1;
    groupsByLabel.set(label, { label, labelId, count });
  }
  return [...groupsByLabel.values()].slice(0, MAX_SPOKEN_LABELS);
}

export function formatGroup({ count, labelId }) {
  return `${count} ${labelId}`;
}

/** For example "2 orang, 1 kursi". */
export function summarizeDetections(detections) {
  return groupDetections(detections).map(formatGroup).join(', ');
}
