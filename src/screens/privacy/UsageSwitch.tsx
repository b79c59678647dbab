import { useState } from 'react';
import { useMonitoring } from '../../hooks/monitoring';
import { useAction } from '../../hooks/useAction';
import { Toggle } from '../../ui/Toggle';

export function UsageSwitch() {
  const monitoring = useMonitoring();
  const { run } = useAction();
  const [isOn, setIsOn] = useState(monitoring.isOn);
  return (
    <Toggle
      label="Share usage data"
      hint="Crash reports and which screens you use. Never your records."
      value={isOn}
      onChange={(on) => run(() => monitoring.choose(on).then(() => setIsOn(on)))}
    />
  );
}
