import { TextInput, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../../config/layout';
import { MAX_NAME_LENGTH } from '../../config/limits';
import { TEXT_VARIANTS } from '../../config/typography';
import { createThemedStyles } from '../../hooks/createThemedStyles';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

export function SearchField({ label, value, onChangeText, ...inputProps }) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={styles.field}>
      <Icon name="magnify" size={22} />
      <TextInput
        aria-label={label}
        value={value}
        onChangeText={onChangeText}
        maxLength={MAX_NAME_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        placeholderTextColor={colors.onSurfaceVariant}
        selectionColor={colors.accent}
        style={styles.input}
        {...inputProps}
      />
      {value !== '' && (
        <IconButton
          icon="close"
          label="Clear search"
          color="onSurfaceVariant"
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.lg,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    fontFamily: TEXT_VARIANTS.body.fontFamily,
    fontSize: TEXT_VARIANTS.strong.fontSize,
    color: colors.onSurface,
  },
}));
