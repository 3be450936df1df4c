import { View } from 'react-native';
import { createThemedStyles } from '../../hooks/createThemedStyles';

/** The navy surface with two faint circles, used by tab headers and result cards. */
export function BrandSurface({ style, children, ...viewProps }) {
  const styles = useStyles();
  return (
    <View style={[styles.surface, style]} {...viewProps}>
      <View style={[styles.circle, styles.topCircle]} />
      <View style={[styles.circle, styles.bottomCircle]} />
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  surface: { overflow: 'hidden', backgroundColor: colors.header },
  circle: {
    position: 'absolute',
    width: 220,
    height: 220,
    borderRadius: 110,
    backgroundColor: colors.headerCircle,
  },
  topCircle: { top: -100, right: -60 },
  bottomCircle: { bottom: -160, left: -120 },
}));
