import path from 'node:path';

import { AxeBuilder } from '@axe-core/playwright';

import { expect, test } from '../e2e/support/fixtures';
import { REPOSITORY_DIRECTORY } from '../support/devServer';

const LANGUAGES = ['en', 'ar'];
const COLOR_SCHEMES = ['light', 'dark'];
const DISPLAYS = [
  { width: 390, height: 844, insets: { top: 47, bottom: 34 } },
  { width: 360, height: 640, insets: { top: 24, bottom: 0 } },
];
const ACCESSIBILITY_RULES = [
  'aria-command-name',
  'aria-input-field-name',
  'aria-progressbar-name',
  'aria-toggle-field-name',
  'button-name',
  'color-contrast',
  'image-alt',
  'label',
  'link-name',
  'role-img-alt',
];

async function findAccessibilityViolations(page) {
  const { violations } = await new AxeBuilder({ page }).withRules(ACCESSIBILITY_RULES).analyze();
  return violations.flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}`));
}

/** Applies a display's size and system bars, and waits for the frames that lay them out. */
async function emulateDisplay(page, devTools, { width, height, insets }) {
  await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
  await page.setViewportSize({ width, height });
  await page.evaluate(async () => {
    for (let frame = 0; frame < 10; frame += 1) await new Promise(requestAnimationFrame);
  });
}

async function captureVariants(page, devTools, name, language) {
  for (const colorScheme of COLOR_SCHEMES) {
    await page.emulateMedia({ colorScheme });
    for (const display of DISPLAYS) {
      await emulateDisplay(page, devTools, display);
      const fileName = `${name}.${language}.${colorScheme}.${display.width}.png`;
      const filePath = path.join(REPOSITORY_DIRECTORY, 'screenshots', fileName);
      await page.screenshot({ path: filePath, animations: 'disabled' });
    }
    expect.soft(await findAccessibilityViolations(page), `${name} ${colorScheme}`).toEqual([]);
  }
  await emulateDisplay(page, devTools, DISPLAYS[0]);
}

/**
 * Runs `walkThrough({phone, server, openPhone, capture})` in each language. Each `capture(name)`
 * saves the current screen in every colour scheme and size, and checks its accessibility.
 */
export function defineScenes(title, walkThrough) {
  for (const language of LANGUAGES) {
    test.describe(`@${language}`, () => {
      test.use({ locale: language });
      test(title, async ({ phone, server, openPhone }) => {
        test.slow();
        const devTools = await phone.page.context().newCDPSession(phone.page);
        const capture = (name) => captureVariants(phone.page, devTools, name, language);
        await walkThrough({ phone, server, openPhone, capture });
      });
    });
  }
}
