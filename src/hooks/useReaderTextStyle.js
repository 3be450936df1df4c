import { getReaderTextStyle } from '../config/typography';
import { useSettings } from './useSettings';

/** Returns the font family, font size and line height of the chosen reading text size. */
export function useReaderTextStyle() {
  return getReaderTextStyle(useSettings().textSizeStep);
}
