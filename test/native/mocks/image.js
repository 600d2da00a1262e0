// An image is an array of rows, and a pixel is [red, green, blue]. Nothing here
// or in scene.js uses the app's geometry code, so they can serve as its oracle.

export function createImage(width, height, getPixel) {
  return Array.from({ length: height }, (_row, y) =>
    Array.from({ length: width }, (_pixel, x) => getPixel(x, y)),
  );
}

export function mirrorImage(image) {
  return image.map(row => [...row].reverse());
}

export function rotateClockwise(image, degrees) {
  if (degrees % 360 === 0) {
    return image;
  }
  // The left column, read from the bottom up, becomes the top row.
  const rotated = image[0].map((_, x) => image.map(row => row[x]).reverse());
  return rotateClockwise(rotated, degrees - 90);
}

export function rotateCounterclockwise(image, degrees) {
  return rotateClockwise(image, 360 - degrees);
}

/** Returns the normalized bounds of the matching pixels, or null. */
export function findBounds(image, isMatch) {
  const rowFlags = image.map(row => row.some(isMatch));
  const columnFlags = image[0].map((_, x) =>
    image.some(row => isMatch(row[x])),
  );
  if (!rowFlags.includes(true)) {
    return null;
  }
  return {
    top: rowFlags.indexOf(true) / rowFlags.length,
    left: columnFlags.indexOf(true) / columnFlags.length,
    bottom: (rowFlags.lastIndexOf(true) + 1) / rowFlags.length,
    right: (columnFlags.lastIndexOf(true) + 1) / columnFlags.length,
  };
}
