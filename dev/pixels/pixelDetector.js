import { loadAndCompile } from '@litertjs/core';
import { planCrops } from '../../src/services/detection/crops';
import { interpretFrame } from '../../src/services/detection/interpretFrame';
import { measureLuminance } from '../../src/services/detection/luminance';
import { readModelSpec } from '../../src/services/detection/modelSpec';
import { declareOutputShapes } from './declareOutputShapes';
import { resizeCrop } from './resizeCrop';
import { runModel } from './runModel';

/** The stages of one detection, in order. */
export const APP_STAGES = { planCrops, resizeCrop, runModel, interpretFrame };

function describeTensor({ dtype, shape }) {
  return { dataType: dtype, shape: Array.from(shape) };
}

/**
 * Compiles a .tflite file to run the app's detection on RGBA images. Call
 * `loadLiteRt` first. The benchmarks pass `stages` to time or replace them.
 */
export async function loadPixelDetector(modelBytes, stages = APP_STAGES) {
  const model = await loadAndCompile(declareOutputShapes(modelBytes), {
    accelerator: 'wasm',
  });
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
