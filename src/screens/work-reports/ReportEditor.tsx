import { useRouter } from 'expo-router';
import PenLine from 'lucide-react-native/icons/pen-line';
import { toReportInput, type ReportView } from '../../core/jobs/report-view';
import {
  addReport,
  deleteReport,
  saveReport,
  WORK_REPORT_LABELS,
} from '../../core/jobs/work-reports';
import { useAction, type Action } from '../../hooks/useAction';
import { useAutosaveForm } from '../../hooks/useAutosaveForm';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { FieldError } from '../../ui/Field';
import { Inline } from '../../ui/layout';
import { Screen } from '../../ui/Screen';
import { DeleteButton } from '../shared/DeleteButton';
import { FormDate, FormText } from '../shared/form/fields';
import { MaterialList } from './MaterialList';
import { ReportPhotos } from './ReportPhotos';
import { TaskList } from './TaskList';
import { TimeSpent } from './TimeSpent';

export function ReportEditor({ report }: { report: ReportView }) {
  const { id, jobId, kind, serviceReportId } = report;
  const router = useRouter();
  const { run } = useAction();
  const form = useAutosaveForm({
    initial: toReportInput(report),
    save: (store, values) => store.write(saveReport, values),
  });
  const onceSaved = (action: Action) => () =>
    run(async (store) => (await form.flush()) && action(store));

  const preview = onceSaved(async () => router.push(`/work-report/preview?id=${id}`));
  const signing = {
    label: 'Get signature',
    onPress: onceSaved(async () => router.push(`/work-report/sign?id=${id}`)),
  };
  const reporting = {
    label: 'Service report',
    onPress: onceSaved(async (store) =>
      router.replace(
        `/work-report/${serviceReportId ?? (await store.write(addReport, jobId, 'serviceReport'))}`,
      ),
    ),
  };
  const remove: Action = (store) => {
    form.finish();
    return store.write(deleteReport, id);
  };

  const footer = (
    <>
      <FieldError message={form.problem ?? undefined} />
      <Inline>
        <Button fill label="Preview" onPress={preview} />
        <Button fill kind="main" {...(kind === 'workOrder' ? reporting : signing)} />
      </Inline>
    </>
  );
  return (
    <Screen
      title={WORK_REPORT_LABELS[kind]}
      subtitle={`${form.state === 'unsaved' ? 'Saves as you type' : 'Saved'} · ${report.jobTitle}`}
      actions={
        <DeleteButton
          what={WORK_REPORT_LABELS[kind].toLowerCase()}
          message="Its tasks, time, materials and photos go with it."
          onDelete={remove}
        />
      }
      footer={footer}
    >
      {serviceReportId ? (
        <Banner message="A service report has taken over from this work order. Record time and materials there." />
      ) : null}
      <TimeSpent form={form} save={form.flush} />
      <TaskList form={form} agreed={report.agreedTasks} />
      <MaterialList form={form} />
      <FormText
        form={form}
        name="notes"
        label="Technician notes"
        hint="Your customer sees these."
        kind="paragraph"
      />
      <ReportPhotos form={form} report={report} />
      <FormDate form={form} name="date" label="Date" />
      {kind === 'workOrder' && <Button icon={PenLine} {...signing} />}
    </Screen>
  );
}
