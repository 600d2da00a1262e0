export function getArea(box) {
  return box.w * box.h;
}

/** Rejects most pairs of a crowded frame without a call or an allocation. */
export function hasOverlap(a, b) {
  return (
    a.x < b.x + b.w && b.x < a.x + a.w && a.y < b.y + b.h && b.y < a.y + a.h
  );
}

/** The shared part of two boxes, with an area of 0 if there is none. */
export function intersectBoxes(a, b) {
  const x = Math.max(a.x, b.x);
  const y = Math.max(a.y, b.y);
  return {
    x,
    y,
    w: Math.max(Math.min(a.x + a.w, b.x + b.w) - x, 0),
    h: Math.max(Math.min(a.y + a.h, b.y + b.h) - y, 0),
  };
}

/** Intersection over union: 0 for disjoint boxes, and 1 for equal ones. */
export function getIou(a, b) {
  const sharedArea = getArea(intersectBoxes(a, b));
  return sharedArea === 0
    ? 0
    : sharedArea / (getArea(a) + getArea(b) - sharedArea);
}

/** The fraction of `box` that lies inside `container`. */
export function getContainment(box, container) {
  return getArea(intersectBoxes(box, container)) / getArea(box);
}
