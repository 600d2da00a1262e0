// A prime stride keeps the samples from lining up in a few columns.
const SAMPLE_STRIDE_PIXELS = 211;

/** Returns the mean Rec. 601 luma of a sparse sample of pixels, from 0 to 1. */
export function measureLuminance(rgbBytes) {
  'worklet';
  const strideBytes = SAMPLE_STRIDE_PIXELS * 3;
  let lumaSum = 0;
  let sampleCount = 0;
  for (let offset = 0; offset < rgbBytes.length; offset += strideBytes) {
    lumaSum +=
      0.299 * rgbBytes[offset] +
      0.587 * rgbBytes[offset + 1] +
      0.114 * rgbBytes[offset + 2];
    sampleCount += 1;
  }
  return lumaSum / sampleCount / 255;
}
