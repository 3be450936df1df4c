import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { View } from 'react-native';
import { RADII, SPACING } from '../../../config/layout';
import { findCalculator } from '../../../content/calculators';
import { findGalleryImage } from '../../../content/galleryImages';
import { createThemedStyles } from '../../../hooks/createThemedStyles';
import { useBookmarks } from '../../../hooks/useBookmarks';
import { useOpenSection } from '../../../hooks/useOpenSection';
import { Icon } from '../../common/Icon';
import { IconButton } from '../../common/IconButton';
import { ListRow } from '../../common/ListRow';
import { Touchable } from '../../common/Touchable';
import { GuideImage } from '../GuideImage';
import { GuideMarkdown } from '../GuideMarkdown';
import { ReaderText } from '../ReaderText';
import { ChapterIntro } from './ChapterIntro';

/** The first section includes the chapter's intro, so that the sections start at offset 0. */
export const ReaderSection = memo(function ReaderSectionContent({
  chapter,
  sectionIndex,
  onOpenTerm,
  onHeightChange,
}) {
  const styles = useStyles();
  const openSection = useOpenSection();
  const section = chapter.sections[sectionIndex];

  return (
    <View
      style={styles.section}
      onLayout={({ nativeEvent }) =>
        onHeightChange(sectionIndex, nativeEvent.layout.height)
      }
    >
      {sectionIndex === 0 && <ChapterIntro chapter={chapter} />}
      <View style={styles.header}>
        <ReaderText role="heading" variant="heading" style={styles.fill}>
          {section.heading}
        </ReaderText>
        <BookmarkButton section={section} />
      </View>
      {section.imageIds.map(imageId => (
        <Figure key={imageId} imageId={imageId} />
      ))}
      <GuideMarkdown
        body={section.body}
        onOpenTerm={onOpenTerm}
        onOpenSection={openSection}
      />
      {section.calculatorId && (
        <CalculatorLink calculatorId={section.calculatorId} />
      )}
    </View>
  );
});

function BookmarkButton({ section }) {
  const { isBookmarked, toggleBookmark } = useBookmarks();
  const isSaved = isBookmarked(section.id);
  return (
    <IconButton
      icon={isSaved ? 'bookmark' : 'bookmark-outline'}
      label={`${isSaved ? 'Remove bookmark' : 'Bookmark'}: ${section.heading}`}
      color={isSaved ? 'accent' : 'onSurfaceVariant'}
      onPress={() => toggleBookmark(section.id)}
    />
  );
}

function Figure({ imageId }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const image = findGalleryImage(imageId);
  if (!image) {
    return <GuideImage imageId={imageId} />;
  }
  return (
    <Touchable
      aria-label={`Enlarge picture: ${image.caption} ${image.description}`}
      onPress={() => navigation.navigate('ImageViewer', { imageId })}
      style={styles.figure}
    >
      <GuideImage imageId={imageId} />
      <View style={styles.captionRow}>
        <ReaderText
          variant="small"
          color="onSurfaceVariant"
          style={styles.fill}
        >
          {image.caption}
        </ReaderText>
        <Icon name="arrow-expand" size={18} />
      </View>
    </Touchable>
  );
}

function CalculatorLink({ calculatorId }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { icon, title } = findCalculator(calculatorId);
  return (
    <View style={styles.calculatorLink}>
      <ListRow
        leading={<Icon name={icon} color="primary" />}
        title="Try it with your car"
        subtitle={`${title} calculator`}
        onPress={() => navigation.navigate('Calculator', { calculatorId })}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  section: {
    gap: SPACING.lg,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.xl,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: -SPACING.md,
    marginBottom: -SPACING.sm,
  },
  fill: { flex: 1 },
  figure: { gap: SPACING.sm },
  captionRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  calculatorLink: {
    borderRadius: RADII.card,
    backgroundColor: colors.surfaceVariant,
  },
}));
