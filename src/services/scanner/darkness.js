// Auto-exposure keeps a lit scene near 0.45, so a frame below this value is
// one that the camera could not brighten.
const DARK_LUMINANCE = 0.1;

/** False for an observation without `luminance`, which skipped the detector. */
export function isFrameDark({ luminance = 1 }) {
  return luminance < DARK_LUMINANCE;
}
