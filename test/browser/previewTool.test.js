import path from 'node:path';
import { expect, test } from './support/preview';

const CUP_PATH = path.join(__dirname, '../../dev/scenes/cup.jpg');

test('redirects / to the preview', async ({ page }) => {
  await page.goto('/');

  await expect(page).toHaveURL('/preview.html');
});

test('fills a phone-sized window with the app', async ({ page, preview }) => {
  const size = { width: 320, height: 568 };
  await page.setViewportSize(size);

  await preview.openPage();

  expect(await preview.app.boundingBox()).toEqual({ x: 0, y: 0, ...size });
});

test('keeps a dialog within the phone frame', async ({ page, preview }) => {
  await preview.openCamera();
  await preview.openSettings();

  await preview.getButton('Kembalikan ke bawaan').click();

  expect(await page.getByRole('dialog').boundingBox()).toEqual(
    await preview.app.boundingBox(),
  );
});

test('doubles the font size of a screen that opens later', async ({
  preview,
}) => {
  await preview.openCamera({ largeText: true });

  await preview.openSettings();

  await expect(preview.app.getByText('Jeda antara dua pemindaian')).toHaveCSS(
    'font-size',
    '32px',
  );
});

test('names an invalid query parameter', async ({ preview }) => {
  await preview.openPage({ scene: 'garden' });

  await expect(preview.panel.getByRole('alert')).toContainText('scene=garden');
});

test('scans an uploaded photo', async ({ preview }) => {
  await preview.openCamera({ scene: 'wall' });

  await preview.getControl('photo').setInputFiles(CUP_PATH);

  await preview.expectSpoken('1 gelas');
});

test('names an upload that is not an image', async ({ preview }) => {
  await preview.openPage();

  await preview.getControl('photo').setInputFiles({
    name: 'notes.jpg',
    mimeType: 'image/jpeg',
    buffer: Buffer.from('plain text'),
  });

  await expect(preview.panel.getByRole('alert')).toContainText(
    'Cannot read notes.jpg',
  );
});

test('switches to an allowed webcam', async ({ context, preview }) => {
  await context.grantPermissions(['camera']);
  await preview.openCamera({ scene: 'qr-person' });
  await preview.expectSpoken('QR code, Ruang rapat 2');

  await preview.getButton('Use webcam').click();

  await expect(preview.app.getByText('QR code terbaca')).toBeHidden();
  await expect(preview.getButton('Pemindai')).toHaveAttribute(
    'aria-valuetext',
    'Sedang memindai',
  );
});

test('reports a refused webcam', async ({ context, preview }) => {
  await context.grantPermissions([]);
  await preview.openPage();

  await preview.getButton('Use webcam').click();

  await expect(preview.panel.getByRole('alert')).toContainText(
    'Cannot open the webcam',
  );
});

test('scans again after a simulated camera failure ends', async ({
  preview,
}) => {
  await preview.openCamera({ camera: 'failing' });
  await preview.expectSpoken('Kamera tidak dapat dibuka');

  await preview.getControl('camera').selectOption('working');

  await preview.expectSpoken('1 kursi');
});

test('grants a blocked permission in the simulated system settings', async ({
  page,
  preview,
}) => {
  page.on('dialog', dialog => dialog.accept());
  await preview.openPage({ permission: 'blocked' });

  await preview.getButton('Buka pengaturan').click();

  await preview.expectSpoken('Kamera aktif');
});
