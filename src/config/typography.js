/** A weight is selected by PostScript family name, which both platforms resolve without fontWeight. */
export const FONTS = {
  regular: 'Figtree-Regular',
  semiBold: 'Figtree-SemiBold',
  bold: 'Figtree-Bold',
  extraBold: 'Figtree-ExtraBold',
};

export const TEXT_VARIANTS = {
  result: {
    fontFamily: FONTS.extraBold,
    fontSize: 38,
    lineHeight: 46,
    letterSpacing: -0.8,
  },
  title: {
    fontFamily: FONTS.extraBold,
    fontSize: 28,
    lineHeight: 34,
    letterSpacing: -0.5,
  },
  subtitle: {
    fontFamily: FONTS.extraBold,
    fontSize: 22,
    lineHeight: 28,
    letterSpacing: -0.3,
  },
  heading: { fontFamily: FONTS.bold, fontSize: 18, lineHeight: 24 },
  input: { fontFamily: FONTS.semiBold, fontSize: 17 },
  strong: { fontFamily: FONTS.bold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 22 },
  label: { fontFamily: FONTS.semiBold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: FONTS.bold, fontSize: 12, lineHeight: 16 },
  overline: {
    fontFamily: FONTS.bold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
};

const READER_FONT_SIZES = [15, 17, 19, 22, 25];
const READER_LINE_HEIGHT_RATIO = 1.6;

export const TEXT_SIZE_STEPS = READER_FONT_SIZES.map((_, index) => index + 1);

export function getReaderTextStyle(textSizeStep) {
  const fontSize = READER_FONT_SIZES[textSizeStep - 1];
  return {
    fontFamily: FONTS.regular,
    fontSize,
    lineHeight: Math.round(fontSize * READER_LINE_HEIGHT_RATIO),
  };
}
