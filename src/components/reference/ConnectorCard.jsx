import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { SPACING } from '../../config/layout';
import { Badge } from '../common/Badge';
import { Card } from '../common/Card';
import { Typography } from '../common/Typography';
import { ConnectorFace } from './ConnectorFace';

const CURRENT_LABELS = { AC: 'AC only', DC: 'DC only', both: 'AC and DC' };

/** Fits the longest word of a name. With less room, the titles move below the drawing. */
const MIN_TITLES_WIDTH = 100;

export function ConnectorCard({ connector }) {
  const { fontScale } = useWindowDimensions();
  return (
    <Card>
      <View style={styles.header}>
        <ConnectorFace connector={connector} size={120} />
        <View
          style={[styles.titles, { flexBasis: MIN_TITLES_WIDTH * fontScale }]}
        >
          <Typography role="heading" variant="heading">
            {connector.name}
          </Typography>
          <Badge
            icon="lightning-bolt"
            label={CURRENT_LABELS[connector.current]}
          />
          <Typography variant="caption" color="onSurfaceVariant">
            {connector.regions.join(', ')}
          </Typography>
        </View>
      </View>
      <Typography>{connector.summary}</Typography>
      <Fact label="Typical power" text={connector.typicalPower} />
      <Fact label="Fits" text={connector.fits} />
      <Fact label="How to spot it" text={connector.pinSummary} />
    </Card>
  );
}

function Fact({ label, text }) {
  return (
    <View accessible style={styles.fact}>
      <Typography variant="overline" color="onSurfaceVariant">
        {label}
      </Typography>
      <Typography>{text}</Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.md,
  },
  titles: { flexGrow: 1, alignItems: 'flex-start', gap: 6 },
  fact: { gap: 2 },
});
