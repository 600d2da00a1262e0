import {
  invertOrientation,
  orientBox,
} from '../../src/services/detection/orientation';

/** For each scaled pixel on one axis: its two source pixels and their blend. */
function planSamples(start, length, size) {
  return Array.from({ length: size }, (_, index) => {
    const position = Math.max(((index + 0.5) * length) / size - 0.5, 0);
    const lower = Math.floor(position);
    return {
      lower: start + lower,
      upper: start + Math.min(lower + 1, length - 1),
      fraction: position - lower,
    };
  });
}

function interpolateValue(lowerValue, upperValue, fraction) {
  return lowerValue + (upperValue - lowerValue) * fraction;
}

function sampleRow({ data, width }, rowIndex, column, channel) {
  return interpolateValue(
    data[(rowIndex * width + column.lower) * 4 + channel],
    data[(rowIndex * width + column.upper) * 4 + channel],
    column.fraction,
  );
}

/**
 * Returns the `size` × `size` RGB model input for a crop of an RGBA image. Like
 * the resize plugin on Android, it scales bilinearly without antialiasing.
 */
export function resizeCrop(image, crop, size) {
  const columns = planSamples(crop.x, crop.width, size);
  const rows = planSamples(crop.y, crop.height, size);
  const inverseOrientation = invertOrientation(crop);
  const rgbBytes = new Uint8Array(size * size * 3);

  for (let y = 0; y < size; y++) {
    for (let x = 0; x < size; x++) {
      const pixel = { x: x / size, y: y / size, w: 1 / size, h: 1 / size };
      const source = orientBox(pixel, inverseOrientation);
      const column = columns[Math.round(source.x * size)];
      const row = rows[Math.round(source.y * size)];
      for (let channel = 0; channel < 3; channel++) {
        rgbBytes[(y * size + x) * 3 + channel] = Math.round(
          interpolateValue(
            sampleRow(image, row.lower, column, channel),
            sampleRow(image, row.upper, column, channel),
            row.fraction,
          ),
        );
      }
    }
  }
  return rgbBytes;
}
