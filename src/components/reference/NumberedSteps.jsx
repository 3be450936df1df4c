import { View } from 'react-native';
import { RADII, SPACING } from '../../config/layout';
import { createThemedStyles } from '../../hooks/createThemedStyles';
import { Typography } from '../common/Typography';
import { ReaderText } from '../guide/ReaderText';

export function NumberedSteps({ steps }) {
  const styles = useStyles();
  return (
    <View role="list" style={styles.list}>
      {steps.map((step, index) => (
        <View key={step} accessible role="listitem" style={styles.step}>
          <View style={styles.number}>
            <Typography variant="label" color="onPrimary">
              {index + 1}
            </Typography>
          </View>
          <ReaderText style={styles.text}>{step}</ReaderText>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  list: { gap: SPACING.md },
  step: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.md },
  number: {
    minWidth: 26,
    alignItems: 'center',
    paddingHorizontal: 6,
    paddingVertical: 3,
    borderRadius: RADII.pill,
    backgroundColor: colors.primary,
  },
  text: { flex: 1 },
}));
