import { useRouter } from 'expo-router';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check-big';
import { View } from 'react-native';
import { SIGNATURE_BOX, type Signature } from '../../core/base/signature';
import type { ReportView } from '../../core/jobs/report-view';
import { describeMinutes } from '../../core/jobs/time';
import { clearSignature, WORK_REPORT_LABELS } from '../../core/jobs/work-reports';
import { useFormat } from '../../hooks/app';
import { useAction } from '../../hooks/useAction';
import { Button } from '../../ui/Button';
import { Card, Rows } from '../../ui/Card';
import { useDialog } from '../../ui/Dialog';
import { Drawing } from '../../ui/DrawingPad';
import { Inline } from '../../ui/layout';
import { Fact, Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { PhotoGrid } from '../attachments/PhotoGrid';

/** Read-only, so that a stray tap cannot change what was signed. */
export function SignedReport({ report, signature }: { report: ReportView; signature: Signature }) {
  const router = useRouter();
  const format = useFormat();
  const dialog = useDialog();
  const { run } = useAction();

  const edit = () =>
    run(async (store) => {
      const isSure = await dialog.confirm({
        title: 'Edit a signed report?',
        message: `This clears the signature, and ${signature.signer} will need to sign again.`,
        action: 'Clear the signature',
        destructive: true,
      });
      if (isSure) await store.write(clearSignature, report.id);
    });
  const footer = (
    <Inline>
      <Button fill label="Edit" onPress={edit} />
      <Button
        fill
        kind="main"
        label="Preview"
        onPress={() => router.push(`/work-report/preview?id=${report.id}`)}
      />
    </Inline>
  );

  return (
    <Screen title={WORK_REPORT_LABELS[report.kind]} subtitle={report.jobTitle} footer={footer}>
      <Card>
        <View accessible role="img" aria-label="Signature" style={{ height: 110 }}>
          <Drawing box={SIGNATURE_BOX} strokes={signature.strokes} />
        </View>
        <Fact label="Signed by" value={signature.signer} />
        <Fact label="Signed" value={format.moment(signature.signedAt)} />
        {report.minutesSpent > 0 && (
          <Fact label="Time spent" value={describeMinutes(report.minutesSpent)} />
        )}
        {report.notes ? <Text>{report.notes}</Text> : null}
      </Card>
      <Rows>
        {report.tasks.map(({ text, done }, index) => (
          <Row
            key={index}
            icon={done ? CircleCheck : Circle}
            title={text}
            detail={done ? null : 'Not done'}
          />
        ))}
      </Rows>
      <Rows>
        {report.materials.map(({ description, quantityMilli }, index) => (
          <Row key={index} title={description} value={`× ${format.quantity(quantityMilli)}`} />
        ))}
      </Rows>
      <PhotoGrid photos={report.photos} />
    </Screen>
  );
}
