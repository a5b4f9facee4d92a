import { createContext } from 'react';
import { useWindowDimensions } from 'react-native';

/** The limit for text in a bar that does not scroll, which must leave room for the content. */
export const BAR_FONT_SCALE_LIMIT = 1.35;

/** The largest factor by which the phone's text size setting enlarges an `AppText`. */
export const FontScaleLimitContext = createContext(2);

/** The window's width divided by the text size setting: the room that a line of text has. */
export function useTextWidth(): number {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale;
}
