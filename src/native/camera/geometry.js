// docs/phone-adapters.md derives both tables from the library's source.

/** The clockwise rotation that turns a buffer to match the portrait screen. */
const ROTATION_BY_FRAME_ORIENTATION = {
  portrait: 0,
  'landscape-right': 90,
  'portrait-upside-down': 180,
  'landscape-left': 270,
};

/** How far the phone is turned clockwise, as seen from its screen side. */
const TURN_BY_OUTPUT_ORIENTATION = {
  portrait: 0,
  'landscape-left': 90,
  'portrait-upside-down': 180,
  'landscape-right': 270,
};

/** Returns the clockwise rotation that makes the portrait frame upright. */
export function getDeviceRotation(outputOrientation, facing) {
  const turnDegrees = TURN_BY_OUTPUT_ORIENTATION[outputOrientation];
  // The front lens looks the other way, so it sees the turn reversed.
  return facing === 'front' ? (360 - turnDegrees) % 360 : turnDegrees;
}

export function readGeometry(frame, deviceRotation) {
  'worklet';
  return {
    width: frame.width,
    height: frame.height,
    rotation: ROTATION_BY_FRAME_ORIENTATION[frame.orientation],
    isMirrored: frame.isMirrored,
    deviceRotation,
  };
}

/** Returns width ÷ height of the portrait frame. */
export function getFrameAspectRatio({ width, height, rotation }) {
  return rotation % 180 === 0 ? width / height : height / width;
}
