import { getUprightOrientation } from './orientation';

// The model input is square. With more stretch, it reads a chair as a bench.
const MAX_STRETCH = 4 / 3;
const CROP_COUNT = 4;
const MAX_PANORAMA_CROP_COUNT = 16;

/**
 * A region spans the frame's short side, and `length` pixels of its long side.
 * Its `position` runs from 0 at one end of the long side to 1 at the other.
 * Partial regions share one length, because the resize plugin on Android
 * reallocates its crop buffer whenever the size changes.
 */
function planRegions(longSide, shortSide) {
  'worklet';
  const maxLength = Math.floor(shortSide * MAX_STRETCH);
  // The extra pixel admits a 4:3 image whose size was rounded.
  if (longSide <= maxLength + 1) {
    return [
      { length: Math.min(longSide, maxLength), position: 0, isMirrored: false },
      { length: shortSide, position: 0.5, isMirrored: false },
      { length: shortSide, position: 0, isMirrored: true },
      { length: shortSide, position: 1, isMirrored: true },
    ];
  }

  // Only a photo that is longer than 4:1 needs more crops, never a camera frame.
  const count = Math.min(
    Math.max(Math.ceil(longSide / shortSide), CROP_COUNT),
    MAX_PANORAMA_CROP_COUNT,
  );
  const regions = [];
  for (let index = 0; index < count; index++) {
    regions.push({
      length: maxLength,
      position: index / (count - 1),
      isMirrored: index % 2 === 1,
    });
  }
  return regions;
}

/**
 * Plans one cycle's inferences for a camera buffer. Each crop is
 * `{ x, y, width, height, rotation, isMirrored }` in pixels of the unrotated
 * buffer. Cropping, scaling, rotating clockwise and then mirroring it gives an
 * upright model input. No crop is larger than the first.
 */
export function planCrops(geometry) {
  'worklet';
  const { width, height } = geometry;
  const upright = getUprightOrientation(geometry);
  const longSide = Math.max(width, height);
  const isWide = width > height;

  return planRegions(longSide, Math.min(width, height)).map(region => {
    const offset = Math.round((longSide - region.length) * region.position);
    return {
      x: isWide ? offset : 0,
      y: isWide ? 0 : offset,
      width: isWide ? region.length : width,
      height: isWide ? height : region.length,
      rotation: upright.rotation,
      isMirrored: upright.isMirrored !== region.isMirrored,
    };
  });
}
