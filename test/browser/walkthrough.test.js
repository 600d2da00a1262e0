import { expect, test } from './support/preview';

/** A first launch: permission, both kinds of scan, pause, then Settings. */
async function navigateToSettings(preview) {
  await preview.openPage();
  await preview.getButton('Izinkan kamera').click();
  await preview.expectSpoken('1 kursi');
  await preview.getControl('scene').selectOption('qr-person');
  await preview.expectSpoken('QR code, Ruang rapat 2');
  await preview.pauseScanning();
  await preview.openSettings();
}

async function visitEveryScreen(preview) {
  await navigateToSettings(preview);
  for (const name of [
    'Bantuan',
    'Kembali',
    'Kembalikan ke bawaan',
    'Batal',
    'Cari benda',
    'orang',
  ]) {
    await preview.getButton(name).click();
  }
  await preview.expectSpoken('1 orang di depan');
}

test('keeps the settings after permission, scan, pause, settings and reload', async ({
  page,
  preview,
}) => {
  const { app } = preview;
  await navigateToSettings(preview);
  await app.getByTestId('interval-decrement').click();
  await app.getByTestId('speech-rate-increment').click();
  await preview.getButton('Depan').click();

  await page.reload();
  await preview.openSettings();

  await expect(app.getByLabel('Interval')).toHaveAttribute(
    'aria-valuetext',
    '2 detik',
  );
  await expect(app.getByLabel('Kecepatan suara')).toHaveAttribute(
    'aria-valuetext',
    '1,25 kali',
  );
  await expect(preview.getButton('Depan')).toHaveAttribute(
    'aria-selected',
    'true',
  );
});

test('sends no request outside localhost', async ({
  context,
  page,
  preview,
}) => {
  const hostnames = new Set();
  const recordHostname = request =>
    hostnames.add(new URL(request.url()).hostname);
  context.on('request', recordHostname);
  page.on('websocket', recordHostname);

  await visitEveryScreen(preview);

  expect([...hostnames]).toEqual(['localhost']);
});

test('logs no console error', async ({ page, preview }) => {
  const errorMessages = [];
  page.on('pageerror', error => errorMessages.push(error.message));
  page.on('console', message => {
    if (message.type() === 'error') {
      errorMessages.push(message.text());
    }
  });

  await visitEveryScreen(preview);

  expect(errorMessages).toEqual([]);
});
