/**
 * Runs in the page, and emulates a phone's text size setting until the returned function is called.
 * react-native-web always reports a fontScale of 1 and drops maxFontSizeMultiplier, so this reads
 * and sets both in React's tree.
 */
export async function emulateFontScale(fontScale: number) {
  const getFiber = (element, prefix = '__reactFiber$') =>
    element[Object.keys(element).find((key) => key.startsWith(prefix))];

  function updateWindowDimensions(fiber, scale: number) {
    for (; fiber; fiber = fiber.sibling) {
      for (let hook = fiber.memoizedState; hook; hook = hook.next) {
        if (hook.queue && hook.memoizedState?.fontScale)
          hook.queue.dispatch((dimensions) => ({ ...dimensions, fontScale: scale }));
      }
      updateWindowDimensions(fiber.child, scale);
    }
  }

  function findMultiplier(element): number {
    for (let fiber = getFiber(element); fiber; fiber = fiber.return) {
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
      if (allowFontScaling === false) return 1;
      if (maxFontSizeMultiplier) return Math.min(fontScale, maxFontSizeMultiplier);
    }
    return fontScale;
  }

  const root = getFiber(document.getElementById('root'), '__reactContainer$').stateNode;
  updateWindowDimensions(root.current, fontScale);
  await new Promise((resolve) => setTimeout(resolve, 100));

  const overrides = [...document.querySelectorAll('[dir=auto], [dir=auto] span, input, textarea')]
    .map((element) => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      const scaleLength = (length: string) =>
        length === 'normal' ? length : `${parseFloat(length) * findMultiplier(element)}px`;
      return { element, fontSize: scaleLength(fontSize), lineHeight: scaleLength(lineHeight) };
    })
    // An animation overrides a style without touching the attribute that React manages.
    .map(({ element, ...style }) => element.animate(style, { fill: 'forwards' }));

  return () => {
    overrides.forEach((override) => override.cancel());
    updateWindowDimensions(root.current, 1);
  };
}
