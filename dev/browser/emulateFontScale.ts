import { Dimensions, type TextProps } from 'react-native';

interface Fiber {
  return: Fiber | null;
  memoizedProps: TextProps | null;
}

// react-native-web does not write the scaling props to the DOM, so they are read from the element's React tree.
function getMaxFontScale(element: Element): number {
  let fiber = Object.entries(element).find(([key]) => key.startsWith('__reactFiber'))?.[1] as Fiber | null;
  for (; fiber; fiber = fiber.return) {
    const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
    if (allowFontScaling === false) return 1;
    if (maxFontSizeMultiplier) return maxFontSizeMultiplier;
  }
  return 1;
}

/** Enlarges text as the phone's text size setting does. */
export function emulateFontScale(fontScale: number): void {
  const getDimensions = Dimensions.get.bind(Dimensions);
  Dimensions.get = (name) => Object.assign(getDimensions(name), { fontScale });
  const scaledElements = new WeakSet<Element>();

  new MutationObserver(() => {
    for (const element of document.querySelectorAll<HTMLElement>(
      ':is(div, h1, input, textarea)[dir="auto"]',
    )) {
      if (scaledElements.has(element)) continue;
      scaledElements.add(element);
      const scale = Math.min(fontScale, getMaxFontScale(element));
      const { fontSize, lineHeight } = getComputedStyle(element);
      element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
      element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
    }
  }).observe(document.body, { childList: true, subtree: true });
}
