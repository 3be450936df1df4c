import { useLayoutEffect } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { ThemeProvider } from 'react-native-paper';
import { IconButton } from '../../components/common/IconButton';
import { RowGroup } from '../../components/common/RowGroup';
import { Typography } from '../../components/common/Typography';
import { Screen } from '../../components/layout/Screen';
import { ImagePager } from '../../components/reference/ImagePager';
import { SectionLinkRow } from '../../components/reference/SectionLinkRow';
import { RADII, SPACING } from '../../config/layout';
import { DARK_THEME } from '../../config/theme';
import { GALLERY_IMAGES } from '../../content/galleryImages';
import { findSectionByImage } from '../../content/guide';
import { useContentStyle } from '../../hooks/useContentStyle';
import { useImagePager } from '../../hooks/useImagePager';

export function ImageViewerScreen({ navigation, route }) {
  const contentStyle = useContentStyle();
  const pager = useImagePager({
    pageCount: GALLERY_IMAGES.length,
    initialIndex: GALLERY_IMAGES.findIndex(
      ({ id }) => id === route.params.imageId,
    ),
  });
  const { index, isZoomed, showPage, toggleZoom } = pager;
  const image = GALLERY_IMAGES[index];

  useLayoutEffect(() => {
    // The iOS back swipe would take the swipe to the previous image.
    navigation.setOptions({ gestureEnabled: false });
  }, [navigation]);

  return (
    <ThemeProvider theme={DARK_THEME}>
      <Screen
        hasCloseIcon
        title={`${index + 1} of ${GALLERY_IMAGES.length}`}
        actions={
          <IconButton
            icon={isZoomed ? 'magnify-minus-outline' : 'magnify-plus-outline'}
            label={isZoomed ? 'Zoom out' : 'Zoom in'}
            onPress={toggleZoom}
          />
        }
      >
        <ImagePager images={GALLERY_IMAGES} pager={pager} />
        <ScrollView
          style={styles.details}
          contentContainerStyle={[contentStyle, styles.detailsContent]}
        >
          <View style={styles.captionRow}>
            <PageButton
              icon="chevron-left"
              label="Previous picture"
              disabled={index === 0}
              onPress={() => showPage(index - 1)}
            />
            <Typography aria-live="polite" style={styles.caption}>
              {image.caption}
            </Typography>
            <PageButton
              icon="chevron-right"
              label="Next picture"
              disabled={index === GALLERY_IMAGES.length - 1}
              onPress={() => showPage(index + 1)}
            />
          </View>
          <RowGroup>
            <SectionLinkRow section={findSectionByImage(image.id)} />
          </RowGroup>
        </ScrollView>
      </Screen>
    </ThemeProvider>
  );
}

function PageButton({ disabled, ...buttonProps }) {
  return (
    <IconButton
      disabled={disabled}
      style={[styles.pageButton, disabled && styles.disabled]}
      {...buttonProps}
    />
  );
}

const styles = StyleSheet.create({
  details: { flexGrow: 0, maxHeight: '50%' },
  detailsContent: { gap: SPACING.sm },
  captionRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: 88,
  },
  caption: { flex: 1, textAlign: 'center' },
  pageButton: {
    borderRadius: RADII.pill,
    backgroundColor: DARK_THEME.colors.surfaceVariant,
  },
  disabled: { opacity: 0.35 },
});
