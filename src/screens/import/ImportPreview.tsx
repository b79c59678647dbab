import { useState } from 'react';
import { counted } from '../../core/base/format';
import { planImport, runImport } from '../../core/transfer/import/kinds';
import type { Choices } from '../../core/transfer/import/plan';
import { useDevice } from '../../hooks/app';
import { useMonitoring } from '../../hooks/monitoring';
import { useLongAction } from '../../hooks/useLongAction';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Segments } from '../../ui/Choice';
import { Progress } from '../../ui/Progress';
import { Screen } from '../../ui/Screen';
import { Toggle } from '../../ui/Toggle';
import { useStepBack } from '../shared/useStepBack';
import { ColumnMapping } from './ColumnMapping';
import { Doubts } from './Doubts';
import { Imported } from './Imported';
import type { Incoming } from './kinds';
import { DuplicateRows, IgnoredRows, ReadyRows, SkippedRows } from './row-lists';

interface ImportPreviewProps {
  incoming: Incoming;
  onChange: (incoming: Incoming | undefined) => void;
}

const VIEWS = [
  { value: 'rows', label: 'Rows' },
  { value: 'columns', label: 'Columns' },
];

export function ImportPreview({ incoming, onChange }: ImportPreviewProps) {
  const { kind, fileName, table, plan } = incoming;
  const device = useDevice();
  const { usedFeature } = useMonitoring();
  const { run, progress } = useLongAction();
  const [view, setView] = useState('rows');
  const [withDuplicates, setWithDuplicates] = useState(false);
  const [saved, setSaved] = useState<number>();
  useStepBack(progress === null && saved === undefined, () => onChange(undefined));
  if (saved !== undefined) {
    return (
      <Imported
        incoming={incoming}
        saved={saved}
        withDuplicates={withDuplicates}
        onAnother={() => onChange(undefined)}
      />
    );
  }

  const choose = (changes: Choices) =>
    run(async (store, onProgress) => {
      const choices = { ...incoming.choices, ...changes };
      onChange({
        ...incoming,
        choices,
        plan: await store.read(planImport, kind, table, choices, onProgress),
      });
    });
  const save = () =>
    run(async (store, onProgress) => {
      usedFeature('import');
      setSaved(await runImport(device, store, plan, { withDuplicates, onProgress }));
    });

  const count = plan.entries.filter(({ duplicate }) => withDuplicates || !duplicate).length;
  const button = (
    <Button
      kind="main"
      label={plan.needsAnswer ? 'Import' : `Import ${counted(count, kind)}`}
      onPress={save}
      disabled={count === 0 || plan.needsAnswer}
    />
  );
  return (
    <Screen
      title="Check the import"
      subtitle={fileName}
      footer={progress ? <Progress {...progress} /> : button}
    >
      <Segments label="View" options={VIEWS} value={view} onChange={setView} />
      {view === 'columns' ? (
        <ColumnMapping incoming={incoming} onChoose={choose} />
      ) : (
        <>
          <Doubts incoming={incoming} onChoose={choose} />
          {plan.entries.length === 0 && !plan.needsAnswer && (
            <Banner
              tone="warning"
              message="No row can be imported. Check what each column is used for."
            />
          )}
          {!plan.needsAnswer && (
            <>
              <ReadyRows {...incoming} />
              <DuplicateRows {...incoming}>
                <Toggle
                  label={kind === 'price' ? 'Replace their prices' : 'Import these too'}
                  value={withDuplicates}
                  onChange={setWithDuplicates}
                />
              </DuplicateRows>
              <SkippedRows {...incoming} />
              <IgnoredRows {...incoming} />
            </>
          )}
          <Button
            kind="quiet"
            label="Choose another file"
            onPress={() => onChange(undefined)}
            disabled={progress !== null}
          />
        </>
      )}
    </Screen>
  );
}
