import { View } from 'react-native';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Typography } from '../common/Typography';

/** Offers to give a first record to the `itemCount` items that have none. */
export function ScheduleStartCard({ itemCount, onStart }) {
  return (
    <Card>
      <View>
        <Typography role="heading" variant="strong">
          Start your schedule
        </Typography>
        <Typography variant="caption" color="onSurfaceVariant">
          {`${itemCount} items show Due because they have no record yet. Start them all from one date.`}
        </Typography>
      </View>
      <Button
        isCompact
        icon="calendar-check"
        label="New or just serviced"
        onPress={onStart}
      />
    </Card>
  );
}
