import { rm } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import { test } from '../../test/browser/support/preview';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots');
const DEVICES = [
  { width: 390, height: 844, insets: { top: 47, bottom: 34 } },
  { width: 320, height: 568, insets: { top: 20, bottom: 0 } },
];
const MAX_SCROLL_PAGES = 6;
const SHEET_COLUMN_COUNT = 8;
const LAYOUT_PASS_COUNT = 3;
const LAYOUT_PASS_MS = 60;

function listVariants(colorSchemes) {
  return colorSchemes.flatMap(colorScheme =>
    [100, 200].flatMap(textPercent =>
      DEVICES.map(device => ({ ...device, colorScheme, textPercent })),
    ),
  );
}

/** Stops the page's timers, so that a transient state lasts for every variant. */
async function pauseClock(page) {
  const now = await page.evaluate(() => Date.now());
  await page.clock.pauseAt(now + 1000);
}

async function applyVariant({ page, preview, devTools }, variant) {
  const { width, height, insets, colorScheme, textPercent } = variant;
  await page.setViewportSize({ width, height });
  await page.emulateMedia({ colorScheme });
  await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
  // The panel is hidden in a phone-sized window, so a real click cannot reach it.
  const largeText = preview.getControl('largeText');
  if ((await largeText.isChecked()) !== (textPercent === 200)) {
    await largeText.dispatchEvent('click');
  }
  // onLayout needs a rendered frame and then a timer, and can cause another layout.
  for (let pass = 0; pass < LAYOUT_PASS_COUNT; pass++) {
    await page.waitForTimeout(LAYOUT_PASS_MS);
    await page.clock.runFor(LAYOUT_PASS_MS);
  }
}

/** Runs in the page. Returns whether more content follows the requested page. */
function scrollToPage(root, { pageIndex, isLastPage }) {
  const { getComputedStyle } = root.ownerDocument.defaultView;
  const scrollView = [...root.querySelectorAll('div')].find(
    element =>
      element.scrollHeight > element.clientHeight &&
      getComputedStyle(element).overflowY === 'auto',
  );
  if (!scrollView) {
    return false;
  }
  const maxOffset = scrollView.scrollHeight - scrollView.clientHeight;
  const offset = isLastPage ? maxOffset : pageIndex * scrollView.clientHeight;
  scrollView.scrollTop = offset;
  return offset < maxOffset;
}

/** Returns the written paths. A very long screen skips from its start to its end. */
async function saveScrollPages({ page, preview }, basePath) {
  const filePaths = [];
  let hasMore = true;
  for (let pageIndex = 0; hasMore; pageIndex++) {
    const isLastPage = pageIndex === MAX_SCROLL_PAGES - 1;
    hasMore = await preview.app.evaluate(scrollToPage, {
      pageIndex,
      isLastPage,
    });
    const suffix = pageIndex === 0 ? '' : `-page${pageIndex + 1}`;
    filePaths.push(await saveScreenshot(page, basePath + suffix));
  }
  return filePaths;
}

async function saveScreenshot(page, basePath) {
  const filePath = `${basePath}.png`;
  await page.screenshot({ path: filePath });
  return filePath;
}

async function saveSubject({ page }, basePath, subject) {
  await subject.evaluate(element =>
    element.scrollIntoView({ block: 'center' }),
  );
  return [await saveScreenshot(page, basePath)];
}

async function saveContactSheet(filePaths, sheetPath) {
  const across = Math.min(filePaths.length, SHEET_COLUMN_COUNT);
  await sharp(filePaths, { join: { across, shim: 32, background: '#94a3b8' } })
    .resize({ width: across * DEVICES[0].width })
    .png()
    .toFile(sheetPath);
}

/**
 * Declares one state. `reachState(preview)` runs once, and each variant is then
 * applied in place. With `getSubject(preview)`, only the part of the screen
 * around that element is captured, instead of every scroll page.
 */
export function captureState(
  name,
  reachState,
  { colorSchemes = ['dark'], getSubject } = {},
) {
  test(name, async ({ context, page, preview }) => {
    const stateDirectory = path.join(OUTPUT_DIRECTORY, name);
    const session = {
      page,
      preview,
      devTools: await context.newCDPSession(page),
    };
    await rm(stateDirectory, { recursive: true, force: true });
    await page.clock.install();
    await reachState(preview);
    await pauseClock(page);

    const filePaths = [];
    for (const variant of listVariants(colorSchemes)) {
      const { width, height, colorScheme, textPercent } = variant;
      const basePath = path.join(
        stateDirectory,
        `${width}x${height}-${colorScheme}-${textPercent}`,
      );
      await applyVariant(session, variant);
      const variantPaths = getSubject
        ? await saveSubject(session, basePath, getSubject(preview))
        : await saveScrollPages(session, basePath);
      filePaths.push(...variantPaths);
    }
    await saveContactSheet(filePaths, `${stateDirectory}.png`);
  });
}
