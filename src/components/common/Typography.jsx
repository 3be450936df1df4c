import { Text } from 'react-native';
import { useTheme } from 'react-native-paper';
import { TEXT_VARIANTS } from '../../config/typography';

/** Text in one of TEXT_VARIANTS. `color` is the name of a color token. */
export function Typography({
  variant = 'body',
  color = 'onSurface',
  style,
  ...textProps
}) {
  const { colors } = useTheme();
  return (
    <Text
      style={[TEXT_VARIANTS[variant], { color: colors[color] }, style]}
      {...textProps}
    />
  );
}
