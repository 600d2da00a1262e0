// Follows ResizePlugin.kt, .cpp and .mm: crop, scale, rotate, mirror, convert.
import { createImage, mirrorImage, rotateClockwise } from './image';
import { isHostValue, markAsHost } from './workletRuntime';

const { floor } = Math;
const DEGREES_BY_ROTATION = {
  '0deg': 0,
  '90deg': 90,
  '180deg': 180,
  '270deg': 270,
};
const PIXEL_FORMATS = ['rgb', 'rgba', 'argb', 'bgr', 'bgra', 'abgr'];

function assertValid(isValid, name, value) {
  if (!isValid) {
    throw new Error(`Invalid ${name}: ${JSON.stringify(value)}`);
  }
}

// The real plugin does not check a crop, and reads the wrong memory instead.
function isCropInsideFrame({ x, y, width, height }, frame) {
  return (
    [x, y, width, height].every(
      value => Number.isInteger(value) && value >= 0,
    ) &&
    x + width <= frame.width &&
    y + height <= frame.height
  );
}

function assertOptions(options, frame) {
  const { crop, rotation, pixelFormat, dataType } = options;
  if (Object.values(options).some(isHostValue)) {
    throw new Error(
      'The given HostObject is not supported by a Frame Processor Plugin.',
    );
  }
  assertValid(isCropInsideFrame(crop, frame), 'crop', crop);
  assertValid(rotation in DEGREES_BY_ROTATION, 'rotation', rotation);
  assertValid(PIXEL_FORMATS.includes(pixelFormat), 'pixelFormat', pixelFormat);
  assertValid(dataType === 'uint8', 'dataType for this mock', dataType);
}

function cropAndScale(frame, { crop, scale }) {
  const source = frame.readImage();
  const framePixelsPerSourcePixel = frame.height / source.length;
  return createImage(scale.width, scale.height, (x, y) => {
    const frameX = crop.x + ((x + 0.5) * crop.width) / scale.width;
    const frameY = crop.y + ((y + 0.5) * crop.height) / scale.height;
    const row = source[floor(frameY / framePixelsPerSourcePixel)];
    return row[floor(frameX / framePixelsPerSourcePixel)];
  });
}

function encodePixels(image, pixelFormat) {
  const channelIndexes = [...pixelFormat].map(name => 'rgb'.indexOf(name));
  return image
    .flat()
    .flatMap(pixel => channelIndexes.map(index => pixel[index] ?? 255));
}

export function createResizePlugin() {
  let output = new Uint8Array(0);

  function call(frame, givenOptions) {
    const options = { rotation: '0deg', pixelFormat: 'argb', ...givenOptions };
    assertOptions(options, frame);
    const rotated = rotateClockwise(
      cropAndScale(frame, options),
      DEGREES_BY_ROTATION[options.rotation],
    );
    const image = options.mirror ? mirrorImage(rotated) : rotated;
    const bytes = encodePixels(image, options.pixelFormat);
    // Every call with the same size returns the same buffer.
    if (output.length !== bytes.length) {
      output = new Uint8Array(bytes.length);
    }
    output.set(bytes);
    return output.buffer;
  }

  return markAsHost({ call });
}
