import { planCrops } from '../../src/services/detection/crops';
import { interpretFrame } from '../../src/services/detection/interpretFrame';
import { measureLuminance } from '../../src/services/detection/luminance';
import { readModelSpec } from '../../src/services/detection/modelSpec';
import { resizeCrop } from './resizeCrop';
import { runModel } from './runModel';

/** The stages of one detection, in order. */
export const APP_STAGES = { planCrops, resizeCrop, runModel, interpretFrame };

function describeTensor({ dtype, shape }) {
  return { dataType: dtype, shape: Array.from(shape) };
}

/**
 * Runs the app's detection on RGBA images with a compiled LiteRT model. The
 * benchmark passes `stages` to time them and to run its baseline.
 */
export function createPixelDetector(model, stages = APP_STAGES) {
  const { inputWidth } = readModelSpec({
    inputs: model.getInputDetails().map(describeTensor),
    outputs: model.getOutputDetails().map(describeTensor),
  });

  /** `image` is the portrait frame, as RGBA `{ data, width, height }`. */
  async function detectObjects(image, deviceRotation = 0) {
    const { width, height } = image;
    const geometry = {
      width,
      height,
      rotation: 0,
      isMirrored: false,
      deviceRotation,
    };
    const inferences = [];
    let luminance;
    for (const crop of stages.planCrops(geometry)) {
      const rgbBytes = stages.resizeCrop(image, crop, inputWidth);
      luminance ??= measureLuminance(rgbBytes);
      inferences.push({
        crop,
        outputs: await stages.runModel(model, rgbBytes),
      });
    }
    return stages.interpretFrame({ geometry, luminance, inferences });
  }

  return { detectObjects };
}
