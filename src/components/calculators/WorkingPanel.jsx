import { useState } from 'react';
import { View } from 'react-native';
import { RADII, SPACING } from '../../config/layout';
import { createThemedStyles } from '../../hooks/createThemedStyles';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';
import { Typography } from '../common/Typography';

const TITLE = 'How this is worked out';

/**
 * @param listSteps Returns `{ label, formula }[]`, and is called only while the panel is expanded.
 *   It is null while there is no result.
 * @param omissions What the estimate leaves out.
 */
export function WorkingPanel({ listSteps, omissions }) {
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);

  return (
    <Card style={styles.card}>
      <Touchable
        aria-label={TITLE}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.header}
      >
        <Typography variant="strong" style={styles.text}>
          {TITLE}
        </Typography>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} />
      </Touchable>
      {isExpanded && (
        <View style={styles.body}>
          {listSteps ? (
            listSteps().map((step, index) => (
              <Step key={step.label} number={index + 1} {...step} />
            ))
          ) : (
            <Typography color="onSurfaceVariant">
              Complete the fields above to see each step with your own numbers.
            </Typography>
          )}
          <View style={styles.omissions}>
            <Typography variant="label">What is left out</Typography>
            <Typography variant="caption" color="onSurfaceVariant">
              {omissions}
            </Typography>
          </View>
        </View>
      )}
    </Card>
  );
}

function Step({ number, label, formula }) {
  const styles = useStyles();
  return (
    <View accessible style={styles.step}>
      <View style={styles.stepNumber}>
        <Typography variant="badge" color="primary">
          {number}
        </Typography>
      </View>
      <View style={styles.text}>
        <Typography variant="caption" color="onSurfaceVariant">
          {label}
        </Typography>
        <Typography variant="label">{formula}</Typography>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { gap: 0, padding: 0 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.lg,
  },
  text: { flex: 1 },
  body: { gap: SPACING.md, padding: SPACING.lg, paddingTop: 0 },
  step: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.md },
  stepNumber: {
    alignItems: 'center',
    minWidth: 24,
    padding: SPACING.xs,
    borderRadius: RADII.pill,
    backgroundColor: colors.surfaceVariant,
  },
  omissions: {
    gap: 2,
    paddingTop: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: colors.outlineVariant,
  },
}));
