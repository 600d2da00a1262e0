import { phrases } from '../../constants/strings';
import { formatGroup, groupDetections } from './summary';

// Each direction covers a third of the frame, listed from left to right.
const ZONES = {
  left: { start: 0, end: 1 / 3 },
  center: { start: 1 / 3, end: 2 / 3 },
  right: { start: 2 / 3, end: 1 },
};
const DIRECTIONS = Object.keys(ZONES);
// An object keeps its direction until it is this far outside the zone.
const HYSTERESIS_MARGIN = 0.06;
// The farthest that one object is assumed to move between two cycles.
const MAX_TRACKING_DISTANCE = 0.15;

/** The box's center from the user's point of view: 0 is left, 1 is right. */
function getPosition({ x, y, w, h }, { facing, deviceRotation }) {
  const centerX = x + w / 2;
  const centerY = y + h / 2;
  const uprightXByRotation = {
    0: centerX,
    90: 1 - centerY,
    180: 1 - centerX,
    270: centerY,
  };
  const uprightX = uprightXByRotation[deviceRotation];
  // The front lens faces the user, so its left is the user's right.
  return facing === 'front' ? 1 - uprightX : uprightX;
}

function isInZone(position, direction, margin = 0) {
  const { start, end } = ZONES[direction];
  return position >= start - margin && position <= end + margin;
}

function findPreviousDirection(label, position, previousDetections) {
  const getDistance = previous => Math.abs(previous.position - position);
  const [nearest] = previousDetections
    .filter(previous => previous.label === label)
    .filter(previous => getDistance(previous) <= MAX_TRACKING_DISTANCE)
    .sort((a, b) => getDistance(a) - getDistance(b));
  return nearest?.direction;
}

/**
 * Adds `position` and `direction` to each detection. `previousDetections` is
 * this function's output for the previous cycle.
 */
export function locateDetections(
  detections,
  viewpoint,
  previousDetections = [],
) {
  return detections.map(detection => {
    const position = getPosition(detection.box, viewpoint);
    const previousDirection = findPreviousDirection(
      detection.label,
      position,
      previousDetections,
    );
    const direction =
      previousDirection &&
      isInZone(position, previousDirection, HYSTERESIS_MARGIN)
        ? previousDirection
        : DIRECTIONS.find(candidate => isInZone(position, candidate));
    return { ...detection, position, direction };
  });
}

/** For example "1 kursi di kiri, 2 orang di depan", from left to right. */
export function summarizeDirections(locatedDetections) {
  const spokenLabels = groupDetections(locatedDetections).map(
    group => group.label,
  );
  return DIRECTIONS.flatMap(direction => {
    const detectionsInZone = locatedDetections.filter(
      detection =>
        detection.direction === direction &&
        spokenLabels.includes(detection.label),
    );
    return groupDetections(detectionsInZone).map(
      group => `${formatGroup(group)} ${phrases.directions[direction]}`,
    );
  }).join(', ');
}
