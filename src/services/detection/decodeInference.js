import { LABEL_MAP, LABELS_BY_CLASS_INDEX } from '../../constants/labelMap';
import { invertOrientation, orientBox } from './orientation';

const WHOLE_INPUT = { x: 0, y: 0, w: 1, h: 1 };

/** Reads one (ymin, xmin, ymax, xmax) row, clipped to the model input. */
function readBox(boxes, index) {
  const y = Math.max(boxes[index * 4], 0);
  const x = Math.max(boxes[index * 4 + 1], 0);
  const bottom = Math.min(boxes[index * 4 + 2], 1);
  const right = Math.min(boxes[index * 4 + 3], 1);
  return { x, y, w: right - x, h: bottom - y };
}

/** Classes and scores share a shape, so only the values reveal a swapped order. */
function readLabel(classIndexes, index) {
  const classIndex = classIndexes[index];
  if (!Number.isInteger(classIndex)) {
    throw new Error(
      `Incompatible model: outputs[1] (classes) contains ${classIndex}, expected integers`,
    );
  }
  return LABELS_BY_CLASS_INDEX[classIndex];
}

function mapToPortraitFrame(inputBox, crop, geometry) {
  const { x, y, w, h } = orientBox(inputBox, invertOrientation(crop));
  const bufferBox = {
    x: (crop.x + x * crop.width) / geometry.width,
    y: (crop.y + y * crop.height) / geometry.height,
    w: (w * crop.width) / geometry.width,
    h: (h * crop.height) / geometry.height,
  };
  return orientBox(bufferBox, geometry);
}

/**
 * Converts one inference to a view: its `Detection` records and the `region`
 * that the model saw, both normalized to the portrait frame.
 */
export function decodeInference({ crop, outputs }, geometry) {
  const [boxes, classIndexes, scores, [count]] = outputs;
  const detections = [];
  for (let index = 0; index < count; index++) {
    const label = readLabel(classIndexes, index);
    const inputBox = readBox(boxes, index);
    if (label && inputBox.w > 0 && inputBox.h > 0) {
      detections.push({
        label,
        labelId: LABEL_MAP[label],
        score: scores[index],
        box: mapToPortraitFrame(inputBox, crop, geometry),
      });
    }
  }
  const region = mapToPortraitFrame(WHOLE_INPUT, crop, geometry);
  return { region, detections };
}
