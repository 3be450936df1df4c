import { StyleSheet, View } from 'react-native';
import { Touchable } from '../../components/common/Touchable';
import { Typography } from '../../components/common/Typography';
import { GuideImage } from '../../components/guide/GuideImage';
import { Screen } from '../../components/layout/Screen';
import { VirtualList } from '../../components/layout/VirtualList';
import { CellGrid } from '../../components/reference/CellGrid';
import { RADII, SPACING } from '../../config/layout';
import { GALLERY_IMAGES } from '../../content/galleryImages';
import { findChapter, findSectionByImage } from '../../content/guide';
import { useColumnCount } from '../../hooks/useColumnCount';

const MIN_CELL_WIDTH = 140;
const MAX_COLUMN_COUNT = 3;

export function GalleryScreen({ navigation }) {
  const columnCount = Math.min(
    useColumnCount(MIN_CELL_WIDTH),
    MAX_COLUMN_COUNT,
  );
  const rows = Array.from(
    { length: Math.ceil(GALLERY_IMAGES.length / columnCount) },
    (_, index) =>
      GALLERY_IMAGES.slice(index * columnCount, (index + 1) * columnCount),
  );

  const renderRow = ({ item: images }) => (
    <View style={styles.row}>
      <CellGrid columnCount={columnCount}>
        {images.map(({ id }, columnIndex) => (
          <Thumbnail
            key={columnIndex}
            imageId={id}
            onPress={() => navigation.navigate('ImageViewer', { imageId: id })}
          />
        ))}
      </CellGrid>
    </View>
  );

  return (
    <Screen title="Gallery">
      <VirtualList
        data={rows}
        renderItem={renderRow}
        keyExtractor={([image]) => image.id}
      />
    </Screen>
  );
}

function Thumbnail({ imageId, onPress }) {
  const section = findSectionByImage(imageId);
  return (
    <Touchable onPress={onPress}>
      <View aria-hidden>
        <GuideImage imageId={imageId} style={styles.image} />
      </View>
      <Typography variant="label" style={styles.title}>
        {section.heading}
      </Typography>
      <Typography variant="caption" color="onSurfaceVariant">
        {findChapter(section.chapterId).title}
      </Typography>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { paddingBottom: SPACING.lg },
  title: { paddingRight: SPACING.sm },
  image: { marginBottom: 6, borderRadius: RADII.tile },
});
