import { useState } from 'react';
import { planImport, type ImportKind } from '../../core/transfer/import/kinds';
import { ENCODINGS, readPicked, readTable } from '../../core/transfer/import/source';
import { useDevice } from '../../hooks/app';
import { useLongAction } from '../../hooks/useLongAction';
import { Rows } from '../../ui/Card';
import { optionsFrom } from '../../ui/Choice';
import { useDialog } from '../../ui/Dialog';
import { Progress } from '../../ui/Progress';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { ImportPreview } from './ImportPreview';
import { KINDS, type Incoming } from './kinds';

export function ImportScreen() {
  const device = useDevice();
  const dialog = useDialog();
  const { run, progress } = useLongAction();
  const [incoming, setIncoming] = useState<Incoming>();
  if (incoming) return <ImportPreview incoming={incoming} onChange={setIncoming} />;

  async function decode(bytes: Uint8Array) {
    let table = readTable(bytes);
    let tried = 'UTF-8';
    while (table === 'garbled') {
      const encoding = await dialog.choose({
        title: 'How was this file saved?',
        message: `It is not valid ${tried} text, so some letters would be lost. Files from Excel or Outlook usually need the first choice.`,
        options: optionsFrom(ENCODINGS),
      });
      if (!encoding) return null;
      tried = encoding.label;
      table = readTable(bytes, encoding.value);
    }
    return table;
  }

  const pick = (kind: ImportKind) =>
    run(async (store, onProgress) => {
      const picked = await device.pickers.file();
      const table = picked && (await decode(await readPicked(device, picked.uri)));
      if (!picked || !table) return;
      const plan = await store.read(planImport, kind, table, {}, onProgress);
      setIncoming({ kind, fileName: picked.name, table, choices: {}, plan });
    });

  return (
    <Screen title="Import" footer={progress && <Progress {...progress} />}>
      <Text ink="muted">
        Move in from a spreadsheet, another app or your phone’s contacts. Choose what the file
        holds. You check everything before it is saved.
      </Text>
      <Rows>
        {Object.entries(KINDS).map(([kind, { title, icon, detail }]) => (
          <Row
            key={kind}
            title={title}
            icon={icon}
            detail={detail}
            onPress={() => pick(kind as ImportKind)}
          />
        ))}
      </Rows>
    </Screen>
  );
}
