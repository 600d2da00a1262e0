import sharp from 'sharp';

// The short side of the phone's camera frame.
const FRAME_SHORT_SIDE_PIXELS = 960;

// Each file is read once, so libvips' cache would only hold memory.
sharp.cache(false);

/**
 * Reads an image file as upright, opaque, 8-bit RGBA `{ data, width, height }`.
 * A large photo is reduced here, with antialiasing, because the detector's own
 * resize skips pixels.
 */
export async function readImage(
  imagePath,
  maxShortSidePixels = FRAME_SHORT_SIDE_PIXELS,
) {
  try {
    const { data, info } = await sharp(imagePath, {
      autoOrient: true,
      failOn: 'error',
    })
      .resize(maxShortSidePixels, maxShortSidePixels, {
        fit: 'outside',
        withoutEnlargement: true,
      })
      .flatten({ background: 'white' })
      .toColourspace('srgb')
      .ensureAlpha()
      .raw()
      .toBuffer({ resolveWithObject: true });
    return { data, width: info.width, height: info.height };
  } catch (error) {
    throw new Error(`Cannot read image ${imagePath}: ${error.message}`, {
      cause: error,
    });
  }
}
