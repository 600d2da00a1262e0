import { decodeInference } from './decodeInference';

/**
 * Converts one frame's raw model outputs to the result of `detectObjects()`.
 * Each inference is `{ crop, outputs }`, for a crop of `planCrops(geometry)`.
 */
export function interpretFrame({ geometry, luminance, inferences }) {
  const detections = inferences.flatMap(inference =>
    decodeInference(inference, geometry),
  );
  return { detections, luminance, deviceRotation: geometry.deviceRotation };
}
