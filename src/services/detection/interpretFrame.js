import { decodeInference } from './decodeInference';
import { fuseViews } from './fuseViews';

/**
 * Converts one frame's raw model outputs to the result of `detectObjects()`.
 * Each inference is `{ crop, outputs }`, for a crop of `planCrops(geometry)`.
 */
export function interpretFrame({ geometry, luminance, inferences }) {
  const views = inferences.map(inference =>
    decodeInference(inference, geometry),
  );
  return {
    detections: fuseViews(views),
    luminance,
    deviceRotation: geometry.deviceRotation,
  };
}
