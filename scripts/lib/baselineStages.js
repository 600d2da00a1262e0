import { APP_STAGES } from '../../dev/pixels';
import { decodeInference } from '../../src/services/detection/decodeInference';

function planCenterCrop({ width, height }) {
  const size = Math.min(width, height);
  const x = Math.floor((width - size) / 2);
  const y = Math.floor((height - size) / 2);
  return [{ x, y, width: size, height: size, rotation: 0, isMirrored: false }];
}

function decodeFrame({ geometry, inferences: [inference] }) {
  return decodeInference(inference, geometry);
}

/** One inference on the center square, the resize plugin's default crop. */
export const BASELINE_STAGES = {
  ...APP_STAGES,
  planCrops: planCenterCrop,
  interpretFrame: decodeFrame,
};
