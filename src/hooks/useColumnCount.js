import { useWindowDimensions } from 'react-native';
import { CONTENT_COLUMN } from '../config/layout';

/** Returns how many cells of `minCellWidth`, scaled with the system font, fit the content column. */
export function useColumnCount(minCellWidth) {
  const { width, fontScale } = useWindowDimensions();
  const contentWidth =
    Math.min(width, CONTENT_COLUMN.maxWidth) -
    2 * CONTENT_COLUMN.paddingHorizontal;
  return Math.max(Math.floor(contentWidth / (minCellWidth * fontScale)), 1);
}
