import { FONTS } from '../../config/typography';
import { useReaderTextStyle } from '../../hooks/useReaderTextStyle';
import { Typography } from '../common/Typography';

/** `addedSize` is relative to the body, so that headings still fit a line at the largest step. */
const VARIANTS = {
  heading: { fontFamily: FONTS.extraBold, addedSize: 5, lineHeightRatio: 1.27 },
  subheading: { fontFamily: FONTS.bold, addedSize: 1, lineHeightRatio: 1.35 },
  small: { fontFamily: FONTS.regular, addedSize: -2, lineHeightRatio: 1.4 },
  smallStrong: { fontFamily: FONTS.bold, addedSize: -2, lineHeightRatio: 1.4 },
};

/** Text that follows the reading text size. Without `variant` it is body text. */
export function ReaderText({ variant, style, ...textProps }) {
  const bodyStyle = useReaderTextStyle();
  const variantStyle = variant
    ? getVariantStyle(VARIANTS[variant], bodyStyle.fontSize)
    : bodyStyle;
  return <Typography style={[variantStyle, style]} {...textProps} />;
}

function getVariantStyle({ fontFamily, addedSize, lineHeightRatio }, bodySize) {
  const fontSize = bodySize + addedSize;
  return {
    fontFamily,
    fontSize,
    lineHeight: Math.round(fontSize * lineHeightRatio),
  };
}
