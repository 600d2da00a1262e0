import { APP_STAGES } from '../../dev/pixels';
import { planCrops } from '../../src/services/detection/crops';
import { interpretFrame } from '../../src/services/detection/interpretFrame';
import { measureLuminance } from '../../src/services/detection/luminance';
import { BUNDLED_MODEL_PATH, loadDetector } from '../lib/loadDetector';
import { readImage } from '../lib/readImage';
import { timeStages } from '../lib/timeStages';

const REPETITION_COUNT = 5;

/**
 * Runs the model on an image. Resolves the mean `inferenceMs` per cycle, and a
 * `detectObjects` that repeats only the JavaScript of a detection on the phone.
 */
export async function recordFrame(imagePath) {
  let rgbBytes;
  const { timedStages, totals } = timeStages({
    ...APP_STAGES,
    runModel(model, input) {
      rgbBytes = input;
      return APP_STAGES.runModel(model, input);
    },
    interpretFrame: rawResult => rawResult,
  });
  const detector = await loadDetector(BUNDLED_MODEL_PATH, timedStages);
  const image = await readImage(imagePath);

  const { geometry, inferences } = await detector.detectObjects(image);
  const warmUpMs = totals.inferenceMs;
  for (let index = 0; index < REPETITION_COUNT; index += 1) {
    await detector.detectObjects(image);
  }

  async function detectObjects() {
    const responseText = JSON.stringify({
      geometry,
      luminance: measureLuminance(rgbBytes),
      inferences: planCrops(geometry).map((crop, index) => ({
        crop,
        outputs: inferences[index].outputs.map(output => Array.from(output)),
      })),
    });
    return interpretFrame(JSON.parse(responseText));
  }

  const inferenceMs = (totals.inferenceMs - warmUpMs) / REPETITION_COUNT;
  return { inferenceMs, detectObjects };
}
