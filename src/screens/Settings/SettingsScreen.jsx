import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { ListRow } from '../../components/common/ListRow';
import { RowGroup } from '../../components/common/RowGroup';
import { SectionHeading } from '../../components/common/SectionHeading';
import { TextSizeControl } from '../../components/common/TextSizeControl';
import { Typography } from '../../components/common/Typography';
import { FieldFrame } from '../../components/forms/FieldFrame';
import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { SettingChoice } from '../../components/settings/SettingChoice';
import {
  DISTANCE_UNIT_OPTIONS,
  TEMPERATURE_UNIT_OPTIONS,
  THEME_OPTIONS,
  VOLUME_UNIT_OPTIONS,
} from '../../config/options';
import { getReaderTextStyle } from '../../config/typography';
import { getUnitLabels } from '../../domain/units';
import { useConfirm } from '../../hooks/useConfirm';
import { useSettings } from '../../hooks/useSettings';
import { useSettingsActions } from '../../hooks/useSettingsActions';
import { formatDate, toLocalDate } from '../../utils/dates';
import { formatTrimmedNumber, formatUnitPrice } from '../../utils/formatNumber';

const RESET_DIALOG = {
  title: 'Reset all your data?',
  message:
    'This removes your vehicles, logs, reading progress, bookmarks, achievements and settings from this phone. The guide stays. It cannot be undone.',
  confirmLabel: 'Reset everything',
  isDestructive: true,
};

export function SettingsScreen({ navigation }) {
  const settings = useSettings();
  const { resetAllData } = useSettingsActions();
  const confirm = useConfirm();

  async function resetAfterConfirmation() {
    if ((await confirm(RESET_DIALOG)) && (await resetAllData())) {
      navigation.reset({ routes: [{ name: 'Tabs' }] });
    }
  }

  return (
    <Screen title="Settings">
      <ScrollBody>
        <SectionHeading>Appearance</SectionHeading>
        <Card>
          <SettingChoice name="theme" label="Theme" options={THEME_OPTIONS} />
          <FieldFrame label="Reading text size">
            <TextSizeControl />
          </FieldFrame>
          <Typography style={getReaderTextStyle(settings.textSizeStep)}>
            Plug in at night and wake up to all the range you need.
          </Typography>
        </Card>

        <SectionHeading>Units</SectionHeading>
        <Card>
          <SettingChoice
            name="distanceUnit"
            label="Distance"
            options={DISTANCE_UNIT_OPTIONS}
            hint="Everything you have saved is converted."
          />
          <SettingChoice
            name="volumeUnit"
            label="Gas"
            options={VOLUME_UNIT_OPTIONS}
          />
          <SettingChoice
            name="temperatureUnit"
            label="Temperature"
            options={TEMPERATURE_UNIT_OPTIONS}
          />
        </Card>

        <SectionHeading>Prices and data</SectionHeading>
        <RowGroup>
          <ListRow
            icon="cash-multiple"
            tone="warning"
            title="Prices and currency"
            subtitle={describePrices(settings)}
            onPress={() => navigation.navigate('Prices')}
          />
          <ListRow
            icon="content-save-move"
            tone="success"
            title="Backup and restore"
            subtitle={describeLastBackup(settings)}
            onPress={() => navigation.navigate('Backup')}
          />
          <ListRow
            icon="information"
            title="About Ohmward"
            subtitle="Disclaimer, privacy and licenses"
            onPress={() => navigation.navigate('About')}
          />
        </RowGroup>
        <Button
          variant="destructiveText"
          icon="delete-outline"
          label="Reset all my data"
          onPress={resetAfterConfirmation}
        />
      </ScrollBody>
    </Screen>
  );
}

function describePrices(settings) {
  const { currency, elecPrice, gasPrice, gasEfficiency, volumeUnit } = settings;
  return [
    `${formatUnitPrice(elecPrice, currency)}/kWh`,
    `${formatUnitPrice(gasPrice, currency)}/${volumeUnit}`,
    `${formatTrimmedNumber(gasEfficiency, 2)} ${getUnitLabels(settings).gasEfficiency}`,
  ].join(' · ');
}

function describeLastBackup({ lastBackupAt }) {
  return lastBackupAt
    ? `Last backup ${formatDate(toLocalDate(new Date(lastBackupAt)))}`
    : 'No backup yet';
}
