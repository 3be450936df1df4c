import { Image, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADII } from '../../config/layout';
import { SYMBOL_COLORS } from '../../content/warningLights';
import { WARNING_SYMBOLS } from '../../content/warningSymbols';
import { createThemedStyles } from '../../hooks/createThemedStyles';
import { Icon } from '../common/Icon';

const SYMBOL_TO_TILE_RATIO = 0.68;

/** The symbol of a warning light in its real color, on a dark tile of `size`. It is decorative. */
export function LightSymbol({ light, size = 52 }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { icon, asset } = WARNING_SYMBOLS[light.imageId];
  const { token } = SYMBOL_COLORS[light.color];
  const symbolSize = Math.round(size * SYMBOL_TO_TILE_RATIO);

  return (
    <View aria-hidden style={[styles.tile, { width: size, height: size }]}>
      {icon ? (
        <Icon name={icon} size={symbolSize} color={token} />
      ) : (
        <Image
          source={asset}
          tintColor={colors[token]}
          style={{ width: symbolSize, height: symbolSize }}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.tile,
    backgroundColor: colors.dashboard,
  },
}));
