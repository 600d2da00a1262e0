import { clamp } from '../../utils/clamp';
import { orientBox } from '../detection/orientation';
import { filterDetections } from './summary';

// Each direction covers a third of the frame.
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

/** Where the box is from the user's point of view: 0 is left, 1 is right. */
function getPosition(box, { facing, deviceRotation }) {
  // The front lens faces the user, so its left is the user's right.
  const { x, w } = orientBox(box, {
    rotation: deviceRotation,
    isMirrored: facing === 'front',
  });
  // Of the box's middle half, the point nearest to straight ahead. By its
  // center alone, a wide obstacle across the user's path would be to one side.
  return clamp(0.5, x + w / 4, x + (3 * w) / 4);
}

function isInZone(position, direction, margin = 0) {
  const { start, end } = ZONES[direction];
  return position >= start - margin && position <= end + margin;
}

function selectDirection(position, previousDetections) {
  const getDistance = previous => Math.abs(previous.position - position);
  const [nearest] = previousDetections
    .filter(previous => getDistance(previous) <= MAX_TRACKING_DISTANCE)
    .sort((a, b) => getDistance(a) - getDistance(b));
  if (nearest && isInZone(position, nearest.direction, HYSTERESIS_MARGIN)) {
    return nearest.direction;
  }
  return DIRECTIONS.find(direction => isInZone(position, direction));
}

/** Remembers each label's last positions, so that a direction does not flip. */
export function createDirectionTracker() {
  const previousDetectionsByLabel = new Map();

  /** The observation's confident detections, with `position` and `direction`. */
  function locateDetections(observation) {
    const detections = filterDetections(observation.detections).map(
      detection => {
        const position = getPosition(detection.box, observation);
        const previousDetections =
          previousDetectionsByLabel.get(detection.label) ?? [];
        const direction = selectDirection(position, previousDetections);
        return { ...detection, position, direction };
      },
    );
    for (const { label } of detections) {
      previousDetectionsByLabel.set(
        label,
        detections.filter(detection => detection.label === label),
      );
    }
    return detections;
  }

  return { locateDetections };
}
