import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { TONES } from '../../../config/colors';
import { SPACING } from '../../../config/layout';
import { FONTS } from '../../../config/typography';
import { Card } from '../../common/Card';
import { Icon } from '../../common/Icon';
import { Typography } from '../../common/Typography';

const MARK_SIZE = 22;

const MARKS = {
  correct: {
    ...TONES.success,
    icon: 'check-circle',
    labelSuffix: ', correct answer',
  },
  incorrect: {
    ...TONES.error,
    icon: 'close-circle',
    labelSuffix: ', your answer, incorrect',
  },
};

/** `mark` is 'correct', 'incorrect' or undefined. */
export function AnswerOption({ letter, text, mark, isDisabled, onPress }) {
  const { colors } = useTheme();
  const {
    foreground,
    container = 'surface',
    icon,
    labelSuffix = '',
  } = MARKS[mark] ?? {};
  return (
    <Card
      aria-label={`${letter}. ${text}${labelSuffix}`}
      disabled={isDisabled}
      onPress={onPress}
      style={[
        styles.option,
        {
          backgroundColor: colors[container],
          borderColor: colors[foreground ?? container],
        },
      ]}
    >
      <Typography variant="strong" color={foreground ?? 'accent'}>
        {letter}
      </Typography>
      <Typography variant="strong" color={foreground} style={styles.text}>
        {text}
      </Typography>
      <View style={styles.mark}>
        {icon && <Icon name={icon} size={MARK_SIZE} color={foreground} />}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: SPACING.md + 2,
    borderWidth: 2,
  },
  // The space is reserved, so that the text does not wrap again when the mark appears.
  mark: { width: MARK_SIZE },
  text: { flex: 1, fontFamily: FONTS.semiBold },
});
