import { getIou } from '../../src/services/detection/boxOverlap';
import { findChairBox } from './support/chairPixels';
import { expect, test } from './support/preview';

// A box that ignored the `cover` crop would have 62% of the chair's width.
const MIN_BOX_IOU = 0.7;

test('speaks "1 kursi" for a chair', async ({ preview }) => {
  await preview.openCamera({ scene: 'chair' });

  await preview.expectSpoken('1 kursi');
});

for (const rotation of [0, 180]) {
  test(`draws the box on the chair at a device rotation of ${rotation}°`, async ({
    page,
    preview,
  }) => {
    await preview.openCamera({ scene: 'chair', rotation });

    const { x, y, width: w, height: h } = await preview.boxes.boundingBox();

    const chairBox = await findChairBox(page);
    expect(getIou({ x, y, w, h }, chairBox)).toBeGreaterThan(MIN_BOX_IOU);
  });
}

test('speaks only the QR code when a person is also in the frame', async ({
  preview,
}) => {
  await preview.openCamera({ scene: 'qr-person' });

  await preview.expectSpoken('QR code, Ruang rapat 2');

  expect(new Set(await preview.getSpokenTexts())).toEqual(
    new Set(['Kamera aktif', 'QR code, Ruang rapat 2']),
  );
});

test('shows the QR text in the banner', async ({ preview }) => {
  await preview.openCamera({ scene: 'qr-person' });

  await expect(preview.app.getByText('Ruang rapat 2')).toBeVisible();
});

test('truncates a QR text of more than 300 characters', async ({ preview }) => {
  await preview.openCamera({ scene: 'qr-long' });

  await preview.expectSpoken(
    expect.stringMatching(/^QR code, .{300}… teks terpotong$/),
  );
});
