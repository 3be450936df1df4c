import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../config/layout';
import { APP_IMAGES } from '../../content/appImages';
import { useSettings } from '../../hooks/useSettings';
import { formatDate, toLocalDate } from '../../utils/dates';
import { Badge } from '../common/Badge';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Illustration } from '../common/Illustration';
import { Typography } from '../common/Typography';

export function BackupSection({ onSaveBackup }) {
  const navigation = useNavigation();
  const { lastBackupAt } = useSettings();

  return (
    <Card>
      <Illustration source={APP_IMAGES.backup} width={180} height={120} />
      <View style={styles.text}>
        <Typography role="heading" variant="heading" style={styles.centered}>
          Keep a copy of everything
        </Typography>
        <Typography color="onSurfaceVariant" style={styles.centered}>
          One file holds your garage, logs, progress and settings. Store it
          somewhere other than this phone.
        </Typography>
        {lastBackupAt ? (
          <Badge
            tone="success"
            icon="check"
            label={`Last backup ${formatDate(toLocalDate(new Date(lastBackupAt)))}`}
          />
        ) : (
          <Badge tone="warning" icon="alert-outline" label="No backup yet" />
        )}
      </View>
      <Button
        variant="action"
        icon="tray-arrow-down"
        label="Save a backup"
        onPress={onSaveBackup}
      />
      <Button
        variant="tonal"
        icon="backup-restore"
        label="Restore a backup"
        onPress={() => navigation.navigate('Restore')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  text: { alignItems: 'center', gap: SPACING.sm },
  centered: { textAlign: 'center' },
});
