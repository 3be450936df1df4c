import { useState } from 'react';
import { useController } from 'react-hook-form';
import { TextInput as NativeTextInput, View } from 'react-native';
import { TextInput, useTheme } from 'react-native-paper';
import { RADII, SPACING } from '../../config/layout';
import { TEXT_VARIANTS } from '../../config/typography';
import { createThemedStyles } from '../../hooks/createThemedStyles';
import { Chip, ChipRow } from '../common/Chip';
import { Typography } from '../common/Typography';
import { FieldFrame } from './FieldFrame';

/**
 * A text input bound to the field `name` of the enclosing form.
 *
 * @param unit Text at the end of the input.
 * @param leading A control at the start of the input.
 * @param suggestions `{ label, value }[]`: chips that each enter their value.
 * @param dependentFields Names of the fields to validate again when this one changes.
 * @param onEdit Called with the text that the user typed or picked, and not for setValue.
 */
export function TextField({
  name,
  label,
  isOptional,
  badge,
  hint,
  unit,
  leading,
  suggestions = [],
  dependentFields,
  onEdit,
  selectTextOnFocus = false,
  ...inputProps
}) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { field, fieldState } = useController({
    name,
    rules: { deps: dependentFields },
  });
  const [isFocused, setIsFocused] = useState(false);
  const error = fieldState.error?.message;

  function handleBlur() {
    setIsFocused(false);
    field.onBlur();
  }

  function changeText(text) {
    field.onChange(text);
    onEdit?.(text);
  }

  const renderInput = nativeProps => (
    <View style={styles.inputRow}>
      {leading}
      <NativeTextInput
        {...nativeProps}
        style={[nativeProps.style, styles.nativeInput]}
      />
      {unit && (
        <Typography
          variant="label"
          color="onSurfaceVariant"
          style={styles.unit}
        >
          {unit}
        </Typography>
      )}
    </View>
  );

  return (
    <FieldFrame
      label={label}
      isOptional={isOptional}
      badge={badge}
      hint={hint}
      error={error}
    >
      <TextInput
        ref={field.ref}
        mode="outlined"
        dense
        aria-label={label}
        accessibilityHint={[unit, error].filter(Boolean).join('. ')}
        value={field.value}
        error={fieldState.invalid}
        onChangeText={changeText}
        onFocus={() => setIsFocused(true)}
        onBlur={handleBlur}
        // Android also selects all on a layout pass while focused, so a digit would replace the text.
        selectTextOnFocus={selectTextOnFocus && !isFocused}
        returnKeyType={inputProps.multiline ? 'default' : 'done'}
        // 0 removes Paper's limit of 1.5.
        maxFontSizeMultiplier={0}
        placeholderTextColor={colors.onSurfaceVariant}
        activeOutlineColor={colors.accent}
        style={styles.input}
        outlineStyle={styles.outline}
        render={renderInput}
        {...inputProps}
      />
      {suggestions.length > 0 && (
        <ChipRow style={styles.suggestions}>
          {suggestions.map(suggestion => (
            <Chip
              key={suggestion.label}
              label={suggestion.label}
              isSelected={suggestion.value === field.value}
              onPress={() => changeText(suggestion.value)}
            />
          ))}
        </ChipRow>
      )}
    </FieldFrame>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  input: {
    fontSize: TEXT_VARIANTS.input.fontSize,
    backgroundColor: colors.surface,
  },
  outline: { borderRadius: RADII.input },
  inputRow: { flexDirection: 'row', alignItems: 'center' },
  nativeInput: {
    ...TEXT_VARIANTS.input,
    flex: 1,
    minWidth: 0,
    height: 'auto',
    minHeight: 50,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.md,
  },
  unit: { paddingRight: SPACING.lg },
  suggestions: { marginVertical: -SPACING.xs },
}));
