import { LABEL_MAP } from '../../src/constants/labelMap';

/** A Detection whose box is 0.2 wide and high, centered on the given point. */
export function createDetection(
  label,
  { score = 0.82, centerX = 0.5, centerY = 0.5 } = {},
) {
  const box = { x: centerX - 0.1, y: centerY - 0.1, w: 0.2, h: 0.2 };
  return { label, labelId: LABEL_MAP[label], score, box };
}

export const CHAIR_FRAME = { detections: [createDetection('chair')] };
export const PERSON_FRAME = { detections: [createDetection('person')] };
export const QR_FRAME = { qrTexts: ['Ruang rapat 2'] };
export const DARK_FRAME = { luminance: 0.02 };

/** A chair on the left, and two people in the center. */
export const ROOM_FRAME = {
  detections: [
    createDetection('person', { score: 0.9, centerX: 0.45 }),
    createDetection('person', { score: 0.8, centerX: 0.6 }),
    createDetection('chair', { score: 0.7, centerX: 0.2 }),
  ],
};
