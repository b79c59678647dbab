import { Button } from '../../ui/Button';
import { Inline } from '../../ui/layout';

interface NextStepsProps {
  steps: { label: string; onPress: () => void }[];
  pending?: boolean;
}

/** A record's likely next steps, side by side in its footer. The last is the main action. */
export function NextSteps({ steps, pending }: NextStepsProps) {
  return (
    <Inline>
      {steps.map(({ label, onPress }, index) => (
        <Button
          key={label}
          fill
          kind={index === steps.length - 1 ? 'main' : 'plain'}
          label={label}
          onPress={onPress}
          disabled={pending}
        />
      ))}
    </Inline>
  );
}
