import { Screen } from '../../ui/Screen';
import { DataSettingsRows } from '../backup/DataSettingsRows';
import { RecordSettingsRows } from '../records/record-tools';
import { BusinessSettingsRows } from './BusinessSettingsRows';

export function SettingsScreen() {
  return (
    <Screen title="Settings">
      <BusinessSettingsRows />
      <RecordSettingsRows />
      <DataSettingsRows />
    </Screen>
  );
}
