const FONT_SCALE = 2;

/** Runs in the page. Sets the `fontScale` that each mounted `useWindowDimensions` returns. */
function setFontScale(fontScale) {
  const root = document.getElementById('root');
  const containerKey = Object.keys(root).find((key) => key.startsWith('__reactContainer'));
  const fibers = [root[containerKey].stateNode.current];
  for (const fiber of fibers) {
    fibers.push(...[fiber.child, fiber.sibling].filter(Boolean));
    for (let hook = fiber.memoizedState; hook; hook = hook.next) {
      if (hook.memoizedState?.fontScale) hook.queue?.dispatch({ ...hook.memoizedState, fontScale });
    }
  }
  return new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve)));
}

/** Runs in the page. Scales each text as a phone would, within the limits that its props set. */
function scaleTexts(fontScale) {
  function getScale(element) {
    const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber'));
    // The props are on the component that rendered the element, before the next DOM element.
    let fiber = element[fiberKey]?.return;
    for (; fiber && typeof fiber.type !== 'string'; fiber = fiber.return) {
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
      if (allowFontScaling === false) return 1;
      if (maxFontSizeMultiplier) return Math.min(maxFontSizeMultiplier, fontScale);
    }
    return 1;
  }

  const rules = [...document.querySelectorAll('[dir], span, input, textarea')].map(
    (element, index) => {
      const scale = getScale(element);
      element.dataset.textIndex = index;
      if (scale === 1) return '';
      const { fontSize, lineHeight } = getComputedStyle(element);
      return `[data-text-index="${index}"] {
      font-size: calc(${fontSize} * ${scale}) !important;
      line-height: calc(${lineHeight} * ${scale}) !important;
    }`;
    },
  );
  const styleSheet = new CSSStyleSheet();
  styleSheet.replaceSync(rules.join(''));
  document.adoptedStyleSheets = [styleSheet];
}

/** Runs `action` with text at 200%, a setting that the browser preview does not have. */
export async function withLargeText(page, action) {
  await page.evaluate(setFontScale, FONT_SCALE);
  await page.evaluate(scaleTexts, FONT_SCALE);
  await action();
  await page.evaluate(() => void (document.adoptedStyleSheets = []));
  await page.evaluate(setFontScale, 1);
}
