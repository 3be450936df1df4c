import { StyleSheet, View } from 'react-native';
import { RADII, SPACING } from '../../config/layout';
import { FigureRow } from '../common/FigureRow';
import { Typography } from '../common/Typography';
import { BrandSurface } from '../layout/BrandSurface';

/** The navy card that says what a file holds. */
export function SummarySurface({ overline, title, caption, figures }) {
  return (
    <BrandSurface style={styles.surface}>
      <View>
        <Typography variant="overline" color="onHeaderVariant">
          {overline}
        </Typography>
        <Typography role="heading" variant="title" color="onHeader">
          {title}
        </Typography>
        <Typography color="onHeaderVariant">{caption}</Typography>
      </View>
      <FigureRow isOnHeader figures={figures} />
    </BrandSurface>
  );
}

const styles = StyleSheet.create({
  surface: {
    gap: SPACING.lg,
    padding: SPACING.screen,
    borderRadius: RADII.result,
  },
});
