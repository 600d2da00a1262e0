import { getUprightOrientation } from './orientation';

/**
 * Plans one cycle's inferences for a camera buffer. Each crop is
 * `{ x, y, width, height, rotation, isMirrored }` in pixels of the unrotated
 * buffer. Cropping, scaling, rotating clockwise and then mirroring it gives an
 * upright model input.
 */
export function planCrops(geometry) {
  'worklet';
  const { width, height } = geometry;
  const { rotation, isMirrored } = getUprightOrientation(geometry);
  return [{ x: 0, y: 0, width, height, rotation, isMirrored }];
}
