import path from 'node:path';

import { expect, test } from '../e2e/support/fixtures';
import { REPOSITORY_DIRECTORY } from '../support/devServer';
import { findAxeViolations, findOverflowingTexts, findSmallTargets } from './audits';
import { withLargeText } from './emulateLargeText';

const LANGUAGES = ['en', 'ar'];
const COLOR_SCHEMES = ['dark', 'light'];
const USUAL_DISPLAY = { width: 390, height: 844, insets: { top: 47, bottom: 34 } };
const SMALL_DISPLAY = { width: 360, height: 640, insets: { top: 24, bottom: 0 } };
const TIMEOUT_MS = 600_000;

function waitForLayout(page) {
  return page.evaluate(async () => {
    for (let frame = 0; frame < 10; frame += 1) await new Promise(requestAnimationFrame);
  });
}

/** Scrolls each overflowing view to its end. Returns a handle to their previous offsets. */
function scrollToEnd(page) {
  return page.evaluateHandle(() => {
    const topLayer = document.querySelector('[role=dialog]') ?? document;
    const scrollViews = [...topLayer.querySelectorAll('div')].filter(
      (element) =>
        element.scrollHeight - element.scrollTop > element.clientHeight + 1 &&
        getComputedStyle(element).overflowY === 'auto' &&
        !element.closest('[aria-hidden=true]'),
    );
    const offsets = scrollViews.map((element) => [element, element.scrollTop]);
    for (const element of scrollViews) element.scrollTop = element.scrollHeight;
    return offsets;
  });
}

async function createCapture(page, language) {
  const devTools = await page.context().newCDPSession(page);

  async function emulateDisplay({ width, height, insets }) {
    await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
    await page.setViewportSize({ width, height });
  }

  async function saveScreenshot(name, variant) {
    await waitForLayout(page);
    const fileName = `${name}.${language}.${variant}.png`;
    const filePath = path.join(REPOSITORY_DIRECTORY, 'screenshots', fileName);
    await page.screenshot({ path: filePath, animations: 'disabled' });
  }

  return async function captureScene(name) {
    for (const colorScheme of COLOR_SCHEMES) {
      await page.emulateMedia({ colorScheme });
      for (const display of [USUAL_DISPLAY, SMALL_DISPLAY]) {
        await emulateDisplay(display);
        await saveScreenshot(name, `${colorScheme}.${display.width}`);
      }
      expect.soft(await findAxeViolations(page), `${name} in ${colorScheme}`).toEqual([]);
    }
    expect.soft(await findSmallTargets(page), `small targets in ${name}`).toEqual([]);

    await withLargeText(page, async () => {
      await saveScreenshot(name, 'large-text');
      expect.soft(await findOverflowingTexts(page), `large text in ${name}`).toEqual([]);
      const scrollOffsets = await scrollToEnd(page);
      if (await scrollOffsets.evaluate((offsets) => offsets.length > 0)) {
        await saveScreenshot(name, 'large-text-end');
      }
      await scrollOffsets.evaluate((offsets) => {
        for (const [element, offset] of offsets) element.scrollTop = offset;
      });
    });
    await emulateDisplay(USUAL_DISPLAY);
    await waitForLayout(page);
  };
}

/**
 * Runs `walkThrough({phone, server, openPhone, capture})` in each language. Each `capture(name)`
 * saves the current screen in both colour schemes and sizes and with large text, and audits it.
 */
export function defineScenes(title, walkThrough) {
  for (const language of LANGUAGES) {
    test.describe(`@${language}`, () => {
      test.use({ locale: language });
      test(title, async ({ phone, server, openPhone }) => {
        test.setTimeout(TIMEOUT_MS);
        const capture = await createCapture(phone.page, language);
        await walkThrough({ phone, server, openPhone, capture });
      });
    });
  }
}
