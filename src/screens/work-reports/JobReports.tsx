import { useRouter } from 'expo-router';
import { counted } from '../../core/base/format';
import { describeMinutes } from '../../core/jobs/time';
import { WORK_REPORT_LABELS, type WorkReport } from '../../core/jobs/work-reports';
import { useFormat } from '../../hooks/app';
import { Badge } from '../../ui/Badge';
import { Rows, Section } from '../../ui/Card';
import { Row } from '../../ui/Row';
import { PhotoGrid } from '../attachments/PhotoGrid';

/** A job's work orders and service reports, and the photos in them. */
export function JobReports({ reports }: { reports: WorkReport[] }) {
  const router = useRouter();
  const format = useFormat();
  if (reports.length === 0) return null;
  // A service report shares the photos of the work order that it started from.
  const photos = new Map(
    reports.flatMap((report) => report.photos).map((photo) => [photo.filePath, photo]),
  );
  return (
    <Section title="Reports">
      <Rows>
        {reports.map(({ id, kind, date, tasks, minutesSpent, signature, timerStartedAt }) => (
          <Row
            key={id}
            title={WORK_REPORT_LABELS[kind]}
            detail={[
              format.day(date),
              tasks.length > 0 &&
                `${tasks.filter((task) => task.done).length} of ${counted(tasks.length, 'task')}`,
              minutesSpent > 0 && describeMinutes(minutesSpent),
            ]}
            badge={
              signature ? (
                <Badge label="Signed" tone="success" />
              ) : (
                timerStartedAt && <Badge label="Timer running" tone="warning" />
              )
            }
            onPress={() => router.push(`/work-report/${id}`)}
          />
        ))}
      </Rows>
      <PhotoGrid photos={[...photos.values()]} />
    </Section>
  );
}
