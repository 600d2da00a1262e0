import { test as baseTest, expect } from '@playwright/test';

const LONG_PRESS_DURATION_MS = 1000;

/** The preview page, as its user sees and operates it. */
function createPreview(page) {
  const app = page.locator('#root');
  const panel = page.locator('#panel');
  const getButton = name => page.getByRole('button', { name, exact: true });
  const getSwitch = name => app.getByRole('switch', { name });
  const scanner = getButton('Pemindai');

  /** `query` holds the initial values of the controls. */
  async function openPage(query) {
    await page.goto(
      `/preview.html?${new URLSearchParams({ muted: true, ...query })}`,
    );
  }

  async function openCamera(query) {
    await openPage({ permission: 'granted', ...query });
  }

  async function openSettings() {
    await getButton('Pengaturan').click();
  }

  /** Oldest first. */
  async function getSpokenTexts() {
    return (await panel.getByTestId('spoken-text').allTextContents()).reverse();
  }

  /** `expected` is a string or an asymmetric matcher. */
  async function expectSpoken(expected) {
    await expect
      .poll(getSpokenTexts, { intervals: [100] })
      .toContainEqual(expected);
  }

  async function turnOnGuidance(name) {
    await openSettings();
    await getSwitch(name).click();
    await getButton('Kembali').click();
  }

  async function startSearch(targetName) {
    await openSettings();
    await getButton('Cari benda').click();
    await app.getByLabel('Nama benda').fill(targetName);
    await getButton(targetName).click();
  }

  async function pauseScanning() {
    await expectSpoken('Kamera aktif');
    await scanner.dblclick();
    await expectSpoken('Dijeda');
  }

  async function requestExplanation() {
    await expectSpoken('Kamera aktif');
    await scanner.click({ delay: LONG_PRESS_DURATION_MS });
  }

  return {
    app,
    panel,
    boxes: app.getByTestId('detection-box'),
    getButton,
    getSwitch,
    getControl: name => panel.locator(`[name="${name}"]`),
    getSpokenTexts,
    expectSpoken,
    openPage,
    openCamera,
    openSettings,
    turnOnGuidance,
    startSearch,
    pauseScanning,
    requestExplanation,
  };
}

export const test = baseTest.extend({
  preview: ({ page }, provideFixture) => provideFixture(createPreview(page)),
});

export { expect };
