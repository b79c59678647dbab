import { Screen } from '../../ui/Screen';
import { BusinessSettingsRows } from './BusinessSettingsRows';

export function SettingsScreen() {
  return (
    <Screen title="Settings">
      <BusinessSettingsRows />
    </Screen>
  );
}
