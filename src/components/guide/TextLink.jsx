import { StyleSheet } from 'react-native';
import { SPACING } from '../../config/layout';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';
import { Typography } from '../common/Typography';

/** A left-aligned button that opens related content. */
export function TextLink({ icon, label, onPress, style }) {
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[styles.link, style]}
    >
      <Icon name={icon} size={18} color="accent" />
      <Typography variant="label" color="accent" style={styles.label}>
        {label}
      </Typography>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  label: { flex: 1 },
});
