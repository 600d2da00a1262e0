// A frame source is `{ image, width, height }`, where a canvas can draw `image`.
// A photo or a webcam also has a `label` and a `releaseSource()` function.
import { SCENES } from './scenes';

export const FRAME_SIZE = { width: 960, height: 1280 };

const sceneImages = new Map();

/** Returns null until the scene's file has loaded. */
export function getSceneSource(sceneName, isTorchOn) {
  const scene = SCENES[sceneName];
  const { uri } = (isTorchOn && scene.torchImage) || scene.image;
  if (!sceneImages.has(uri)) {
    sceneImages.set(uri, Object.assign(new Image(), { src: uri }));
  }
  const image = sceneImages.get(uri);
  const { complete, width, height } = image;
  return complete && width > 0 ? { image, width, height } : null;
}

export async function openPhotoSource(file) {
  const bitmap = await createImageBitmap(file);
  return {
    label: file.name,
    image: bitmap,
    width: bitmap.width,
    height: bitmap.height,
    releaseSource: () => bitmap.close(),
  };
}

export async function openWebcamSource() {
  const stream = await navigator.mediaDevices.getUserMedia({
    video: { height: FRAME_SIZE.height },
  });
  const video = document.createElement('video');
  video.muted = true;
  video.srcObject = stream;
  await video.play();
  return {
    label: 'Webcam',
    image: video,
    width: video.videoWidth,
    height: video.videoHeight,
    releaseSource: () => stream.getTracks().forEach(track => track.stop()),
  };
}

/** Draws the portrait frame of a phone turned clockwise by `deviceRotation`. */
export function drawFrame(context, source, deviceRotation) {
  const { width, height } = FRAME_SIZE;
  const isSideways = deviceRotation % 180 !== 0;
  const coverScale = Math.max(
    (isSideways ? height : width) / source.width,
    (isSideways ? width : height) / source.height,
  );
  context.reset();
  // A camera frame is opaque, also where an uploaded image is transparent.
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.translate(width / 2, height / 2);
  context.rotate((-deviceRotation * Math.PI) / 180);
  context.scale(coverScale, coverScale);
  context.drawImage(source.image, -source.width / 2, -source.height / 2);
}
