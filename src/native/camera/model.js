import { Asset } from 'expo-asset';
import { loadTensorflowModel } from 'react-native-fast-tflite';
import { NitroModules } from 'react-native-nitro-modules';
import { Worklets } from 'react-native-worklets-core';
import { createResizePlugin } from 'vision-camera-resize-plugin';
import modelAssetId from '../../assets/models/detector.tflite';
import { planCrops } from '../../services/detection/crops';
import { measureLuminance } from '../../services/detection/luminance';
import { readModelSpec } from '../../services/detection/modelSpec';

function runInference(interpreter, input, { inputByteLength }) {
  'worklet';
  // fast-tflite ignores an input of another size, and infers on the last one.
  if (input.buffer.byteLength !== inputByteLength) {
    throw new Error(
      `input.byteLength is ${input.buffer.byteLength}, expected ${inputByteLength}`,
    );
  }
  // The next inference overwrites the output buffers, so they are copied.
  return interpreter
    .runSync([input.buffer])
    .map(output => Array.from(new Float32Array(output)));
}

/** The bundled model: loaded on the JavaScript thread, run in a worklet. */
export function createModel() {
  const { resize } = createResizePlugin();
  // Lets the model reach a frame processor that is already running. Replacing
  // a shared object is not atomic, so it is read only after loadModel() resolves.
  const loadedModel = Worklets.createSharedValue(null);
  let loadPromise = null;

  async function loadBundledModel() {
    // fast-tflite cannot open an Android release resource; expo-asset can.
    const [{ localUri }] = await Asset.loadAsync(modelAssetId);
    // No delegates: one that a phone does not support fails without fallback.
    const interpreter = await loadTensorflowModel({ url: localUri }, []);
    loadedModel.value = {
      spec: readModelSpec(interpreter),
      boxedInterpreter: NitroModules.box(interpreter),
    };
  }

  function loadModel() {
    loadPromise ??= loadBundledModel().catch(error => {
      loadPromise = null;
      throw error;
    });
    return loadPromise;
  }

  /** The next call overwrites the returned bytes. */
  function readCrop(frame, crop, spec) {
    'worklet';
    return resize(frame, {
      crop: { x: crop.x, y: crop.y, width: crop.width, height: crop.height },
      scale: { width: spec.inputWidth, height: spec.inputHeight },
      rotation: `${crop.rotation}deg`,
      mirror: crop.isMirrored,
      pixelFormat: 'rgb',
      dataType: 'uint8',
    });
  }

  /** Returns the argument of interpretFrame(). */
  function inferFrame(frame, geometry, onInferenceEnd) {
    'worklet';
    const { spec, boxedInterpreter } = loadedModel.value;
    const interpreter = boxedInterpreter.unbox();
    const inferences = [];
    let luminance;
    for (const crop of planCrops(geometry)) {
      const input = readCrop(frame, crop, spec);
      if (inferences.length === 0) {
        luminance = measureLuminance(input);
      }
      inferences.push({
        crop,
        outputs: runInference(interpreter, input, spec),
      });
      onInferenceEnd();
    }
    return { geometry, luminance, inferences };
  }

  return { loadModel, inferFrame };
}
