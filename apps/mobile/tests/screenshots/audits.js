import { AxeBuilder } from '@axe-core/playwright';

const MIN_TARGET_SIZE = 44;
const AXE_RULES = [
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

/** Lists the unlabelled controls and the texts with too little contrast. */
export async function findAxeViolations(page) {
  const { violations } = await new AxeBuilder({ page }).withRules(AXE_RULES).analyze();
  return violations.flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}`));
}

/** Lists the controls under 44 points. The journey grid's cells have a larger equivalent. */
export function findSmallTargets(page) {
  const controls = page.locator('button, [role=button], [role=link], [role=radio], [role=tab]');
  return controls.filter({ visible: true }).evaluateAll(
    (elements, minSize) =>
      elements
        .filter((element) => !element.closest('[data-testid=day-cell], [aria-hidden=true]'))
        .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < minSize)
        .map((element) => element.ariaLabel ?? element.textContent),
    MIN_TARGET_SIZE,
  );
}

/** Lists the texts that reach past a side of the screen. */
export function findOverflowingTexts(page) {
  return page
    .locator('[dir=auto]')
    .filter({ visible: true })
    .evaluateAll((elements) =>
      elements
        .filter((element) => !element.closest('[aria-hidden=true]'))
        .filter((element) => {
          const { left, right } = element.getBoundingClientRect();
          const isOnScreen = right > 0 && left < window.innerWidth;
          return isOnScreen && (left < -1 || right > window.innerWidth + 1);
        })
        .map((element) => element.textContent),
    );
}
