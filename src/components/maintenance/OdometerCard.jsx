import { StyleSheet, View } from 'react-native';
import { formatDistance } from '../../domain/units';
import { useSettings } from '../../hooks/useSettings';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { IconTile } from '../common/IconTile';
import { Typography } from '../common/Typography';

export function OdometerCard({ odometer, onUpdate }) {
  const { distanceUnit } = useSettings();
  return (
    <Card style={styles.card}>
      <IconTile icon="counter" />
      <View accessible style={styles.text}>
        <Typography variant="caption" color="onSurfaceVariant">
          Odometer
        </Typography>
        <Typography variant="heading">
          {formatDistance(odometer, distanceUnit)}
        </Typography>
      </View>
      <Button
        variant="tonal"
        isCompact
        label="Update"
        aria-label="Update odometer"
        onPress={onUpdate}
        style={styles.button}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  // The text takes the free width of its line; the button fills a line that it wraps onto.
  text: { flexGrow: 100 },
  button: { flexGrow: 1 },
});
