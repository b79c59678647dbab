import type { Sheet } from '../../core/transfer/export/columns';
import { shareAllSheets, shareSheet } from '../../core/transfer/export/export';
import { SHEET_GROUPS } from '../../core/transfer/export/sheets';
import { useDevice } from '../../hooks/app';
import { useMonitoring } from '../../hooks/monitoring';
import { useLongAction } from '../../hooks/useLongAction';
import { Button } from '../../ui/Button';
import { Rows, Section } from '../../ui/Card';
import { Progress } from '../../ui/Progress';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';

export function ExportScreen() {
  const device = useDevice();
  const { usedFeature } = useMonitoring();
  const { run, progress } = useLongAction();
  const share = (sheet?: Sheet) =>
    run((store, onProgress) => {
      usedFeature('export');
      return sheet
        ? shareSheet(device, store, sheet, onProgress)
        : shareAllSheets(device, store, onProgress);
    });

  return (
    <Screen
      title="Export"
      footer={
        progress ? (
          <Progress {...progress} />
        ) : (
          <Button kind="main" label="Export everything" onPress={() => share()} />
        )
      }
    >
      <Text ink="muted">
        CSV files open in any spreadsheet. Share one, or all of them in a zip. To move to a new
        phone, make a backup instead.
      </Text>
      {Object.entries(SHEET_GROUPS).map(([title, sheets]) => (
        <Section key={title} title={title}>
          <Rows>
            {sheets.map((sheet) => (
              <Row key={sheet.name} title={sheet.name} onPress={() => share(sheet)} />
            ))}
          </Rows>
        </Section>
      ))}
    </Screen>
  );
}
