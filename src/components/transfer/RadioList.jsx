import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../config/layout';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';
import { Typography } from '../common/Typography';

/** A vertical choice among `choices`, each `{ value, label, detail? }`. */
export function RadioList({ label, choices, value, onChange }) {
  return (
    <View role="radiogroup" aria-label={label}>
      {choices.map(choice => {
        const isSelected = choice.value === value;
        return (
          <Touchable
            key={String(choice.value)}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(choice.value)}
            style={styles.choice}
          >
            <Icon
              name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
              color={isSelected ? 'accent' : 'outline'}
            />
            <View style={styles.text}>
              <Typography variant={isSelected ? 'strong' : 'body'}>
                {choice.label}
              </Typography>
              {choice.detail && (
                <Typography
                  variant="caption"
                  color="onSurfaceVariant"
                  numberOfLines={1}
                >
                  {choice.detail}
                </Typography>
              )}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  choice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.xs,
  },
  text: { flex: 1 },
});
