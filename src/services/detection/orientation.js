// An orientation `{ rotation, isMirrored }` rotates an image clockwise by
// `rotation` degrees and then mirrors it horizontally, like the resize plugin.
// A box is `{ x, y, w, h }`, normalized to its image.

function normalizeDegrees(degrees) {
  'worklet';
  return (degrees + 360) % 360;
}

function rotateBox({ x, y, w, h }, rotation) {
  'worklet';
  switch (rotation) {
    case 0:
      return { x, y, w, h };
    case 90:
      return { x: 1 - y - h, y: x, w: h, h: w };
    case 180:
      return { x: 1 - x - w, y: 1 - y - h, w, h };
    case 270:
      return { x: y, y: 1 - x - w, w: h, h: w };
    default:
      throw new Error(`rotation is ${rotation}, expected 0, 90, 180 or 270`);
  }
}

/** Returns the position of `box` after `orientation` is applied to its image. */
export function orientBox(box, { rotation, isMirrored }) {
  'worklet';
  const { x, y, w, h } = rotateBox(box, rotation);
  return { x: isMirrored ? 1 - x - w : x, y, w, h };
}

export function invertOrientation({ rotation, isMirrored }) {
  'worklet';
  // A rotation followed by a mirror is a reflection, which is its own inverse.
  return {
    rotation: isMirrored ? rotation : normalizeDegrees(-rotation),
    isMirrored,
  };
}

/** Returns the orientation that makes the buffer upright and unmirrored. */
export function getUprightOrientation({
  rotation,
  isMirrored,
  deviceRotation,
}) {
  'worklet';
  // deviceRotation applies after the mirror, which reverses its direction.
  const extraRotation = isMirrored ? -deviceRotation : deviceRotation;
  return { rotation: normalizeDegrees(rotation + extraRotation), isMirrored };
}
