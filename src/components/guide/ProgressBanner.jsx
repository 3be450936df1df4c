import { StyleSheet, View } from 'react-native';
import { RADII, SPACING } from '../../config/layout';
import { Typography } from '../common/Typography';
import { BrandSurface } from '../layout/BrandSurface';
import { ProgressRing } from './ProgressRing';

/** A navy card with a ring around `children`, beside a title and a message. */
export function ProgressBanner({ fraction, title, message, children }) {
  return (
    <BrandSurface accessible style={styles.banner}>
      <ProgressRing fraction={fraction} size={72}>
        {children}
      </ProgressRing>
      <View style={styles.text}>
        <Typography variant="subtitle" color="onHeader">
          {title}
        </Typography>
        <Typography variant="caption" color="onHeaderVariant">
          {message}
        </Typography>
      </View>
    </BrandSurface>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.lg,
    padding: SPACING.screen,
    borderRadius: RADII.result,
  },
  text: { flex: 1, gap: 2 },
});
