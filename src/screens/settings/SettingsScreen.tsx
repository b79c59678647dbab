import { Screen } from '../../ui/Screen';
import { RecordSettingsRows } from '../records/RecordSettingsRows';
import { BusinessSettingsRows } from './BusinessSettingsRows';

export function SettingsScreen() {
  return (
    <Screen title="Settings">
      <BusinessSettingsRows />
      <RecordSettingsRows />
    </Screen>
  );
}
