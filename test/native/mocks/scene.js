import {
  createImage,
  findBounds,
  mirrorImage,
  rotateCounterclockwise,
} from './image';
import { phone } from './phone';

const RED = [255, 0, 0];
const BLUE = [0, 0, 255];
const SHORT_SIDE = 24;
const LONG_SIDE = 32;
const MARKER_WIDTH = 4;
const MARKER_HEIGHT = 6;

const isRed = pixel => pixel[0] === 255;
const isBlue = pixel => pixel[2] === 255;

export function findMarker(image) {
  return findBounds(image, pixel => isRed(pixel) || isBlue(pixel));
}

/** The marker is upright when its red half is above its blue half. */
export function findUprightMarker(image) {
  const redBounds = findBounds(image, isRed);
  const blueBounds = findBounds(image, isBlue);
  const isUpright = redBounds && redBounds.bottom === blueBounds?.top;
  return isUpright ? findMarker(image) : null;
}

/** What an upright observer behind the lens sees within its field of view. */
function drawWorld() {
  const isSideways = phone.turnDegrees % 180 !== 0;
  const width = isSideways ? LONG_SIDE : SHORT_SIDE;
  const height = isSideways ? SHORT_SIDE : LONG_SIDE;
  const background = Array(3).fill(phone.backgroundLevel);
  const { markerOffset } = phone;

  return createImage(width, height, (x, y) => {
    if (!markerOffset) {
      return background;
    }
    const column = x - width / 2 - markerOffset.x;
    const row = y - height / 2 - markerOffset.y;
    if (
      column < 0 ||
      column >= MARKER_WIDTH ||
      row < 0 ||
      row >= MARKER_HEIGHT
    ) {
      return background;
    }
    return row < MARKER_HEIGHT / 2 ? RED : BLUE;
  });
}

/**
 * The preview, in the screen's coordinates. It looks like a window (back) or a
 * mirror (front), whose picture stays level while the screen turns around it.
 */
export function drawPreview(facing) {
  const picture = facing === 'front' ? mirrorImage(drawWorld()) : drawWorld();
  return rotateCounterclockwise(picture, phone.turnDegrees);
}

/** The camera buffer, which needs `rotationDegrees` clockwise to match the screen. */
export function drawBuffer({ facing, isMirrored, rotationDegrees }) {
  const preview = drawPreview(facing);
  const isPreviewMirrored = facing === 'front';
  const picture =
    isMirrored === isPreviewMirrored ? preview : mirrorImage(preview);
  return rotateCounterclockwise(picture, rotationDegrees);
}
