import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  CHAIR_FRAME,
  DARK_FRAME,
  QR_FRAME,
  ROOM_FRAME,
} from '../fakes/detections';
import { launchApp, launchSettings, relaunchApp } from '../support/launchApp';
import {
  getAccessibleName,
  getDrawnLabels,
  getScannerControl,
} from '../support/screenQueries';
import {
  advanceTime,
  doubleTapPreview,
  performScreenReaderAction,
  pressButton,
} from '../support/userActions';

async function openList(options) {
  const adapters = await launchSettings(options);
  await pressButton('Cari benda');
  return adapters;
}

async function chooseChair() {
  await pressButton('kursi');
  await advanceTime(2000);
}

async function searchForChair(frame) {
  const adapters = await openList({ frame });
  await chooseChair();
  return adapters;
}

function typeQuery(query) {
  fireEvent.changeText(screen.getByLabelText('Nama benda'), query);
}

function getButtonNames() {
  return screen.getAllByRole('button').map(getAccessibleName);
}

describe('the list', () => {
  test('has everyday objects first', async () => {
    await openList();

    expect(getButtonNames().slice(0, 4)).toEqual([
      'Kembali',
      'kursi',
      'meja',
      'orang',
    ]);
  });

  test('is filtered by the query', async () => {
    await openList();

    typeQuery('kucing');

    expect(getButtonNames()).toEqual(['Kembali', 'Hapus teks', 'kucing']);
  });

  test('says what to do when nothing matches', async () => {
    await openList();

    typeQuery('pintu');

    expect(screen.getByText(/^Coba nama lain/)).toBeOnTheScreen();
  });

  test('announces the match count to a screen reader', async () => {
    const { accessibility } = await openList();

    typeQuery('sepeda');

    expect(accessibility.announcements).toEqual(['2 pilihan']);
  });
});

describe('a search', () => {
  test('starts from the screen-reader action, also while paused', async () => {
    const { speech } = await launchApp({ frame: CHAIR_FRAME });
    await doubleTapPreview();

    await performScreenReaderAction(getScannerControl(), 'Cari benda');
    await chooseChair();

    expect(speech.getLastText()).toBe('1 kursi di depan');
  });

  test('speaks of nothing but its target', async () => {
    const { speech } = await searchForChair({ ...ROOM_FRAME, ...QR_FRAME });

    expect(speech.getTexts().slice(-2)).toEqual([
      'Mencari kursi',
      '1 kursi di kiri',
    ]);
  });

  test('shows its target', async () => {
    await searchForChair();

    expect(screen.getByText('Mencari kursi')).toBeOnTheScreen();
  });

  test('adds no button to the Camera screen', async () => {
    await searchForChair();

    expect(getButtonNames()).toEqual(['Pemindai', 'Pengaturan']);
  });

  test('highlights only its target', async () => {
    await searchForChair(ROOM_FRAME);

    expect(getDrawnLabels()).toEqual(['kursi 70%']);
  });

  test('vibrates when the target is centered', async () => {
    const { vibration } = await searchForChair(CHAIR_FRAME);

    expect(vibration.vibrationCount).toBe(1);
  });

  test('does not vibrate for another centered object', async () => {
    const { vibration } = await searchForChair(ROOM_FRAME);

    expect(vibration.vibrationCount).toBe(0);
  });

  test('has a 1 s interval', async () => {
    const { detector } = await searchForChair();

    await advanceTime(2000);

    const [previousCall, lastCall] = detector.calls.slice(-2);
    expect(lastCall.startedAt - previousCall.endedAt).toBe(1000);
  });

  test('speaks a target again as soon as it comes back into view', async () => {
    const { camera, speech } = await searchForChair(CHAIR_FRAME);

    for (const frame of [{}, CHAIR_FRAME]) {
      camera.showFrame(frame);
      await advanceTime(2500);
    }

    expect(speech.countText('1 kursi di depan')).toBe(2);
  });

  test.each([
    ['an absent target', {}, /^Belum menemukan kursi$/],
    ['a covered lens', DARK_FRAME, /lensa tertutup/],
  ])('does not stay silent about %s', async (_, frame, expectedPhrase) => {
    const { speech } = await searchForChair(frame);

    await advanceTime(10_000);

    expect(speech.getLastText()).toMatch(expectedPhrase);
  });

  test("does not count the previous search's misses", async () => {
    const { speech } = await searchForChair();
    await advanceTime(7000);
    await performScreenReaderAction(getScannerControl(), 'Berhenti mencari');

    await performScreenReaderAction(getScannerControl(), 'Cari benda');
    await chooseChair();
    await advanceTime(3000);

    expect(speech.getLastText()).toBe('Mencari kursi');
  });

  test('is not restored at launch', async () => {
    const { speech } = await relaunchApp(await searchForChair(), {
      frame: ROOM_FRAME,
    });

    expect(speech.getTexts()).toEqual(['Kamera aktif', '2 orang, 1 kursi']);
  });
});

describe('ending a search', () => {
  async function stopSearchInSettings() {
    await pressButton('Pengaturan');
    await pressButton('Berhenti mencari');
    await pressButton('Kembali');
  }

  test.each([
    ['the Settings row', stopSearchInSettings],
    [
      'the screen-reader action',
      () => performScreenReaderAction(getScannerControl(), 'Berhenti mencari'),
    ],
    [
      "Android's back button",
      backButton => act(async () => backButton.listener()),
    ],
  ])('%s returns to normal scanning', async (_, endSearch) => {
    const { backButton, speech } = await searchForChair(ROOM_FRAME);

    await endSearch(backButton);
    await advanceTime(4000);

    expect(speech.getTexts().slice(-2)).toEqual([
      'Pencarian dihentikan',
      '2 orang, 1 kursi',
    ]);
  });

  test('while paused says "Dijeda" again', async () => {
    const { speech } = await searchForChair();
    await doubleTapPreview();

    await performScreenReaderAction(getScannerControl(), 'Berhenti mencari');
    await advanceTime(2000);

    expect(speech.getTexts().slice(-2)).toEqual([
      'Pencarian dihentikan',
      'Dijeda',
    ]);
  });

  test('under Settings, the back button is left to the navigator', async () => {
    const { backButton } = await searchForChair();

    await pressButton('Pengaturan');

    expect(backButton.listener).toBeNull();
  });
});
