import { phrases } from '../../constants/strings';

const MIN_SCORE = 0.5;
const MAX_SPOKEN_LABELS = 5;

export function filterDetections(detections) {
  return detections.filter(detection => detection.score >= MIN_SCORE);
}

/** The best detection of each key, with a `count`, highest score first. */
function countDetections(detections, getKey) {
  const groupsByKey = new Map();
  for (const detection of [...detections].sort((a, b) => b.score - a.score)) {
    const key = getKey(detection);
    const group = groupsByKey.get(key) ?? { ...detection, count: 0 };
    group.count += 1;
    groupsByKey.set(key, group);
  }
  return [...groupsByKey.values()];
}

/** One group for each label to speak. */
export function groupDetections(detections) {
  return countDetections(detections, ({ label }) => label).slice(
    0,
    MAX_SPOKEN_LABELS,
  );
}

/** One group for each direction of each label to speak. */
function groupByDirection(locatedDetections) {
  const spokenLabels = groupDetections(locatedDetections).map(
    ({ label }) => label,
  );
  return countDetections(
    locatedDetections.filter(({ label }) => spokenLabels.includes(label)),
    ({ label, direction }) => `${label} ${direction}`,
  );
}

function formatGroup({ count, labelId }) {
  return `${count} ${labelId}`;
}

function formatDirectedGroup(group) {
  return `${formatGroup(group)} ${phrases.directions[group.direction]}`;
}

/** For example "2 orang, 1 kursi". */
export function summarizeDetections(detections) {
  return groupDetections(detections).map(formatGroup).join(', ');
}

/** In score order, so that an interruption cuts the least certain objects. */
export function summarizeDirections(locatedDetections) {
  return groupByDirection(locatedDetections)
    .map(formatDirectedGroup)
    .join(', ');
}

/** For example "1 kursi di kiri, 2 orang di depan". */
export function summarizeLeftToRight(locatedDetections) {
  return groupByDirection(locatedDetections)
    .sort((a, b) => a.position - b.position)
    .map(formatDirectedGroup)
    .join(', ');
}
