import { StyleSheet, View } from 'react-native';
import { RADII, SPACING } from '../../../config/layout';
import { estimateReadingMinutes } from '../../../domain/reading';
import { Icon } from '../../common/Icon';
import { Typography } from '../../common/Typography';
import { BrandSurface } from '../../layout/BrandSurface';
import { ReaderText } from '../ReaderText';

export function ChapterIntro({ chapter }) {
  return (
    <BrandSurface style={styles.intro}>
      <View style={styles.details}>
        <Icon name={chapter.icon} color="onHeaderPositive" />
        <Typography
          variant="overline"
          color="onHeaderPositive"
          style={styles.overline}
        >
          {`Chapter ${chapter.order} · ${estimateReadingMinutes(chapter)} min read`}
        </Typography>
      </View>
      <ReaderText variant="subheading" color="onHeader">
        {chapter.summary}
      </ReaderText>
    </BrandSurface>
  );
}

const styles = StyleSheet.create({
  intro: {
    gap: SPACING.sm,
    padding: SPACING.screen,
    borderRadius: RADII.result,
  },
  details: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  overline: { flex: 1 },
});
