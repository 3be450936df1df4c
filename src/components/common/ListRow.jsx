import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../config/layout';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

/**
 * A row of a RowGroup. A screen reader reads its text in order.
 *
 * @param leading Replaces the icon tile.
 * @param trailing Non-interactive content after the text.
 * @param control A separate control at the end of the row. It replaces the chevron.
 * @param children Content under the subtitle.
 */
export function ListRow({
  icon,
  tone,
  leading = icon && <IconTile icon={icon} tone={tone} />,
  overline,
  title,
  subtitle,
  trailing,
  control,
  onPress,
  hasChevron = Boolean(onPress) && !control,
  children,
}) {
  const Container = onPress ? Touchable : View;

  return (
    <View style={styles.row}>
      <Container
        style={[styles.content, control && styles.contentBeforeControl]}
        {...(onPress && { onPress })}
      >
        {leading}
        <View style={styles.text}>
          {overline && (
            <Typography variant="overline" color="onSurfaceVariant">
              {overline}
            </Typography>
          )}
          <Typography variant="strong">{title}</Typography>
          {subtitle && (
            <Typography variant="caption" color="onSurfaceVariant">
              {subtitle}
            </Typography>
          )}
          {children}
        </View>
        {trailing}
        {hasChevron && <Icon name="chevron-right" size={22} />}
      </Container>
      {control && <View style={styles.control}>{control}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  contentBeforeControl: { paddingRight: SPACING.xs },
  text: { flex: 1 },
  control: { paddingRight: SPACING.sm },
});
