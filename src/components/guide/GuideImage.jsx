import { useState } from 'react';
import { Image, View } from 'react-native';
import { RADII, SPACING } from '../../config/layout';
import {
  GUIDE_IMAGE_ASPECT_RATIO,
  findGalleryImage,
} from '../../content/galleryImages';
import { createThemedStyles } from '../../hooks/createThemedStyles';
import { Icon } from '../common/Icon';
import { Typography } from '../common/Typography';

/** A guide illustration at the available width. An unknown or failing image shows a placeholder. */
export function GuideImage({ imageId, style }) {
  const styles = useStyles();
  // An ID instead of a flag, because a recycled list row receives another `imageId`.
  const [failedImageId, setFailedImageId] = useState(null);
  const image = findGalleryImage(imageId);

  return (
    <View
      accessible
      role="img"
      aria-label={image?.description ?? 'Picture unavailable'}
      style={[styles.frame, style]}
    >
      {image?.asset && failedImageId !== imageId ? (
        <Image
          source={image.asset}
          style={styles.image}
          onError={() => setFailedImageId(imageId)}
        />
      ) : (
        <>
          <Icon name="image-off-outline" size={32} />
          <Typography variant="caption" color="onSurfaceVariant">
            Picture unavailable
          </Typography>
        </>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    width: '100%',
    aspectRatio: GUIDE_IMAGE_ASPECT_RATIO,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    overflow: 'hidden',
    borderRadius: RADII.card,
    backgroundColor: colors.surfaceVariant,
  },
  image: { position: 'absolute', width: '100%', height: '100%' },
}));
