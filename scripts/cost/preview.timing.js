/* eslint-env browser */
import sharp from 'sharp';
import { expect, test } from '../../test/browser/support/preview';

// Times the whole app, React included, as a production bundle with no JIT.
const NO_JIT_FLAG = '--js-flags=--no-opt --no-maglev --no-sparkplug';
const SAMPLE_COUNT = 7;

test.use({
  launchOptions: ({ launchOptions }, provideOptions) =>
    provideOptions({ ...launchOptions, args: [NO_JIT_FLAG] }),
});

/** Runs in the page. Marks taps, phrases, worker messages and drawn boxes. */
function markEvents() {
  addEventListener('pointerup', () => performance.mark('tap'), true);

  window.MessageChannel = class extends MessageChannel {
    constructor() {
      super();
      this.port1.addEventListener('message', ({ data }) => {
        if (data?.result) {
          performance.mark('workerReply');
        }
      });
    }
  };
  window.Worker = class extends Worker {
    postMessage(message, transfer) {
      performance.mark(message.method);
      super.postMessage(message, transfer);
    }
  };

  const markedElements = new WeakSet();
  new MutationObserver(() => {
    for (const testId of ['spoken-text', 'detection-box']) {
      const element = document.querySelector(`[data-testid=${testId}]`);
      if (element && !markedElements.has(element)) {
        markedElements.add(element);
        performance.mark(element.textContent || testId);
      }
    }
  }).observe(document, { childList: true, subtree: true });
}

test.beforeEach(async ({ page }) => {
  await page.addInitScript(markEvents);
  await page.route('**/dev/index.bundle?*', route =>
    route.continue({
      url: route.request().url().replace('dev=true', 'dev=false'),
    }),
  );
});

/** Resolves the time of the latest mark with `name`, once there is one. */
async function waitForMark(page, name) {
  const time = await page.waitForFunction(
    markName => performance.getEntriesByName(markName).at(-1)?.startTime,
    name,
  );
  return time.jsonValue();
}

function getBundleLoadTime() {
  return performance
    .getEntriesByType('resource')
    .find(({ name }) => name.includes('index.bundle')).responseEnd;
}

/** Prints the median of `measureMs` over several launches with `scene`. */
function timeLaunches(name, scene, measureMs) {
  test(name, async ({ page, preview }) => {
    const samples = [];
    for (let index = 0; index < SAMPLE_COUNT; index += 1) {
      await preview.openCamera({ scene });
      samples.push(await measureMs(page, preview));
    }
    samples.sort((a, b) => a - b);
    expect(samples[0]).toBeGreaterThan(0);
    console.log(`${name}: ${samples[(SAMPLE_COUNT - 1) / 2].toFixed(1)} ms`);
  });
}

for (const phrase of ['Kamera aktif', '1 kursi']) {
  timeLaunches(`Launch to "${phrase}"`, 'chair', async page => {
    const spokenAt = await waitForMark(page, phrase);
    return spokenAt - (await page.evaluate(getBundleLoadTime));
  });
}

async function measureDrawing(page, preview, boxCount) {
  // The first drawing also compiles its code, so the second one is timed.
  await expect(preview.boxes).toHaveCount(boxCount);
  await preview.pauseScanning();
  await page.evaluate(() => performance.clearMarks());
  await preview.getButton('Pemindai').dblclick();
  const drawnAt = await waitForMark(page, 'detection-box');
  return drawnAt - (await waitForMark(page, 'workerReply'));
}

/** A photo with three rows of three chairs. */
async function createCrowdedPhoto() {
  const [width, height] = [320, 426];
  const buffer = await sharp('dev/scenes/chair.jpg')
    .resize(width, height)
    .extend({ right: 2 * width, bottom: 2 * height, extendWith: 'repeat' })
    .toBuffer();
  return { name: 'chairs.jpg', mimeType: 'image/jpeg', buffer };
}

timeLaunches('Result to three drawn boxes', 'table', (page, preview) =>
  measureDrawing(page, preview, 3),
);

timeLaunches('Result to nine drawn boxes', 'wall', async (page, preview) => {
  await preview.getControl('photo').setInputFiles(await createCrowdedPhoto());
  return measureDrawing(page, preview, 9);
});

timeLaunches(
  'Double-tap during inference to "Dijeda"',
  'table',
  async (page, preview) => {
    await waitForMark(page, 'detectObjects');
    await preview.getButton('Pemindai').dblclick({ force: true });
    const spokenAt = await waitForMark(page, 'Dijeda');
    return spokenAt - (await waitForMark(page, 'tap'));
  },
);
