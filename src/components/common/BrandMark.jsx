import { Image, StyleSheet, View } from 'react-native';
import { SPACING } from '../../config/layout';
import { APP_IMAGES } from '../../content/appImages';
import { Typography } from './Typography';

/** The omega and the app's name, for a navy background. */
export function BrandMark({ variant = 'heading', markSize = 22 }) {
  return (
    <View style={styles.row}>
      <Image
        aria-hidden
        source={APP_IMAGES.mark}
        style={{ width: markSize, height: markSize }}
      />
      <Typography variant={variant} color="onHeader">
        Ohmward
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
});
