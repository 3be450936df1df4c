import { StyleSheet, View } from 'react-native';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { ListRow } from './ListRow';
import { Typography } from './Typography';

/** A ListRow for a log record. Its `figure` is at the end, or under the subtitle with large text. */
export function LogRow({ figure, figureCaption, note, ...rowProps }) {
  const isLargeText = useIsLargeText();
  const figureStyle = !isLargeText && styles.trailingText;
  const figures = (
    <View style={!isLargeText && styles.trailing}>
      <Typography variant="strong" style={figureStyle}>
        {figure}
      </Typography>
      {figureCaption && (
        <Typography
          variant="caption"
          color="onSurfaceVariant"
          style={figureStyle}
        >
          {figureCaption}
        </Typography>
      )}
    </View>
  );

  return (
    <ListRow
      trailing={!isLargeText && figures}
      hasChevron={false}
      {...rowProps}
    >
      {isLargeText && figures}
      {note && (
        <Typography
          variant="caption"
          color="onSurfaceVariant"
          numberOfLines={1}
        >
          {note}
        </Typography>
      )}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  trailing: { maxWidth: '45%' },
  trailingText: { textAlign: 'right' },
});
