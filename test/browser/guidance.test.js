import { expect, test } from './support/preview';

const EXPLANATIONS = {
  table: '1 botol di kiri, 1 jam dinding di depan, 1 gelas di kanan',
  wall: 'Tidak ada benda yang dikenali',
  'covered-lens':
    'Tidak ada benda yang dikenali. Terlalu gelap atau lensa tertutup.',
  'qr-qris':
    'QR code, QRIS, Kedai Kopi Kenari, Yogyakarta, 28.000 rupiah, biaya layanan 1.000 rupiah',
  'qr-wifi': 'QR code, Wi-Fi, nama jaringan Kenari Tamu',
  'qr-link': 'QR code, Tautan ke example.com',
};

test.describe('long press', () => {
  for (const [scene, explanation] of Object.entries(EXPLANATIONS)) {
    test(`explains the ${scene} scene`, async ({ preview }) => {
      await preview.openCamera({ scene });

      await preview.requestExplanation();

      await preview.expectSpoken(explanation);
    });
  }

  for (const rotation of [90, 180, 270]) {
    test(`keeps left and right at a device rotation of ${rotation}°`, async ({
      preview,
    }) => {
      await preview.openCamera({ scene: 'table', rotation });

      await preview.requestExplanation();

      await preview.expectSpoken(
        expect.stringMatching(/^1 botol di kiri, .+, 1 gelas di kanan$/),
      );
    });
  }
});

test.describe('guidance switches', () => {
  test('"Sebutkan arah" adds directions to automatic phrases', async ({
    preview,
  }) => {
    await preview.openCamera({ scene: 'table' });

    await preview.turnOnGuidance('Sebutkan arah');

    await preview.expectSpoken(expect.stringContaining('1 botol di kiri'));
  });

  test('"Ringkas QR code" summarizes a QRIS code automatically', async ({
    preview,
  }) => {
    await preview.openCamera({ scene: 'qr-qris' });

    await preview.turnOnGuidance('Ringkas QR code');

    await preview.expectSpoken(EXPLANATIONS['qr-qris']);
  });

  test('"Senter otomatis" reveals the chair in a dark room', async ({
    preview,
  }) => {
    await preview.openCamera({ scene: 'dark-room' });

    await preview.turnOnGuidance('Senter otomatis');
    await preview.expectSpoken('1 kursi');

    expect((await preview.getSpokenTexts()).slice(0, 3)).toEqual([
      'Kamera aktif',
      'Gelap, senter dinyalakan',
      '1 kursi',
    ]);
  });
});

test.describe('object search', () => {
  test.beforeEach(({ preview }) => preview.openCamera({ scene: 'table' }));

  test('speaks and highlights only the target', async ({ preview }) => {
    await preview.startSearch('botol');

    await preview.expectSpoken('1 botol di kiri');
    await expect(preview.boxes).toHaveCount(1);
  });

  test('vibrates when the target is centered', async ({ preview }) => {
    await preview.startSearch('jam dinding');

    await expect(preview.panel).toContainText(/Vibrations: [1-9]/);
  });

  test("ends on Android's back button", async ({ preview }) => {
    await preview.startSearch('botol');
    await preview.expectSpoken('Mencari botol');

    await preview.getButton('Android back button').click();

    await preview.expectSpoken('Pencarian dihentikan');
  });
});
