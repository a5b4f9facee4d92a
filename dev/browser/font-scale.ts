import { Dimensions } from 'react-native';

import { findNearestProp } from './react-props';

// react-native-web renders `Text` with `dir="auto"`, and nested `Text` as `span`.
const TEXT_SELECTOR = '[dir="auto"], [dir="auto"] span, input, textarea';

let fontScale = 1;
let overrides: Animation[] = [];

function getMultiplier(element: Element): number {
  if (findNearestProp(element, 'allowFontScaling') === false) return 1;
  const maximum = findNearestProp(element, 'maxFontSizeMultiplier');
  return typeof maximum === 'number' ? Math.min(fontScale, maximum) : fontScale;
}

function getScaledStyle(element: Element): { fontSize: string; lineHeight: string } {
  const multiplier = getMultiplier(element);
  const { fontSize, lineHeight } = getComputedStyle(element);
  return {
    fontSize: `${parseFloat(fontSize) * multiplier}px`,
    lineHeight: lineHeight === 'normal' ? lineHeight : `${parseFloat(lineHeight) * multiplier}px`,
  };
}

// A finished animation overrides a style without editing the `style` attribute that React owns.
function scaleAllText(): void {
  overrides.forEach(override => override.cancel());
  const elements = fontScale === 1 ? [] : [...document.querySelectorAll(TEXT_SELECTOR)];
  // Nested text inherits its size, so every size is read before the first is changed.
  const styles = elements.map(element => ({ element, style: getScaledStyle(element) }));
  overrides = styles.map(({ element, style }) => element.animate(style, { fill: 'forwards' }));
}

function updateWindowDimensions(): void {
  Dimensions.get('window').fontScale = fontScale;
}

/**
 * Imitates a phone's text size setting and returns its setter. Call it before the first render,
 * so that its `Dimensions` listener precedes those of `useWindowDimensions`.
 */
export function createFontScaleSetter(): (fontScale: number) => void {
  Dimensions.addEventListener('change', updateWindowDimensions);
  new MutationObserver(scaleAllText).observe(document.body, { childList: true, subtree: true });
  return value => {
    fontScale = value;
    visualViewport?.dispatchEvent(new Event('resize'));
    scaleAllText();
  };
}
