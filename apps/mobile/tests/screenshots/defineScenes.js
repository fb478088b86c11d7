import path from 'node:path';

import { AxeBuilder } from '@axe-core/playwright';

import { expect, test } from '../e2e/support/fixtures';
import { REPOSITORY_DIRECTORY } from '../support/devServer';

const LANGUAGES = ['en', 'ar'];
const COLOR_SCHEMES = ['light', 'dark'];
const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 360, height: 640 },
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

/** Waits for the frames in which a new size or colour scheme is laid out. */
function waitForLayout(page) {
  return page.evaluate(async () => {
    for (let frame = 0; frame < 4; frame += 1) await new Promise(requestAnimationFrame);
  });
}

async function captureVariants(page, name, language) {
  for (const colorScheme of COLOR_SCHEMES) {
    await page.emulateMedia({ colorScheme });
    for (const viewport of VIEWPORTS) {
      await page.setViewportSize(viewport);
      await waitForLayout(page);
      const fileName = `${name}.${language}.${colorScheme}.${viewport.width}.png`;
      const filePath = path.join(REPOSITORY_DIRECTORY, 'screenshots', fileName);
      await page.screenshot({ path: filePath, animations: 'disabled' });
    }
    expect.soft(await findAccessibilityViolations(page), `${name} ${colorScheme}`).toEqual([]);
  }
  await page.setViewportSize(VIEWPORTS[0]);
  await waitForLayout(page);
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
        const capture = (name) => captureVariants(phone.page, name, language);
        await walkThrough({ phone, server, openPhone, capture });
      });
    });
  }
}
