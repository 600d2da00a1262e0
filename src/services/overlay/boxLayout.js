import { clamp } from '../../utils/clamp';

// Keeps the stroke on screen.
const EDGE_MARGIN = 4;
// An object that the crop hides is drawn as a strip on the nearest edge.
const MIN_BOX_SIZE = 8;

function projectSpan({ start, length, contentSize, viewSize }) {
  const offset = (viewSize - contentSize) / 2;
  const maximum = viewSize - EDGE_MARGIN;
  const from = clamp(
    offset + start * contentSize,
    EDGE_MARGIN,
    maximum - MIN_BOX_SIZE,
  );
  const to = clamp(
    offset + (start + length) * contentSize,
    from + MIN_BOX_SIZE,
    maximum,
  );
  return { start: from, length: to - from };
}

/** Maps a normalized box to the view, through the preview's crop and mirror. */
export function projectBox(box, { viewSize, frameAspectRatio, isMirrored }) {
  const contentWidth = Math.max(
    viewSize.width,
    viewSize.height * frameAspectRatio,
  );
  const horizontal = projectSpan({
    start: isMirrored ? 1 - box.x - box.w : box.x,
    length: box.w,
    contentSize: contentWidth,
    viewSize: viewSize.width,
  });
  const vertical = projectSpan({
    start: box.y,
    length: box.h,
    contentSize: contentWidth / frameAspectRatio,
    viewSize: viewSize.height,
  });
  return {
    x: horizontal.start,
    y: vertical.start,
    width: horizontal.length,
    height: vertical.length,
  };
}
