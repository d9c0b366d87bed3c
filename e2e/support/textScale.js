/**
 * Simulates the phone's text size setting, which react-native-web ignores, on the current page. It
 * honors `allowFontScaling` and `maxFontSizeMultiplier`, which exist only in React's fiber props.
 */
export function setTextScale(page, textScale) {
  return page.evaluate((scale) => {
    function getMaxScale(element) {
      const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber'));
      for (let fiber = element[fiberKey]; fiber; fiber = fiber.return) {
        const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
        if (allowFontScaling === false) {
          return 1;
        }
        if (maxFontSizeMultiplier) {
          return maxFontSizeMultiplier;
        }
      }
      return Infinity;
    }

    // All sizes are read before any is written, because nested text inherits its size.
    const measurements = [...document.querySelectorAll('#root [dir], #root span')].map(
      (element) => {
        const { fontSize, lineHeight } = getComputedStyle(element);
        return { element, fontSize, lineHeight };
      },
    );
    for (const { element, fontSize, lineHeight } of measurements) {
      const elementScale = Math.min(scale, getMaxScale(element));
      element.style.fontSize = `calc(${fontSize} * ${elementScale})`;
      element.style.lineHeight = `calc(${lineHeight} * ${elementScale})`;
    }
  }, textScale);
}
