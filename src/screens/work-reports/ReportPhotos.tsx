import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import Paperclip from 'lucide-react-native/icons/paperclip';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { listAttachments } from '../../core/attachments/attachments';
import { isPhoto, type StoredFile } from '../../core/attachments/stored-files';
import type { Store } from '../../core/db/store';
import { addReportPhotos, putReportPhoto, removeReportPhoto } from '../../core/jobs/report-photos';
import type { ReportInput, ReportPhoto, WorkReport } from '../../core/jobs/work-reports';
import { useDevice } from '../../hooks/app';
import { useAction } from '../../hooks/useAction';
import type { Form } from '../../hooks/useFormValues';
import { useRead } from '../../hooks/useRead';
import { Section } from '../../ui/Card';
import { Field } from '../../ui/Field';
import { Inline, Stack } from '../../ui/layout';
import { Shortcuts } from '../../ui/Shortcuts';
import { Text } from '../../ui/Text';
import { radius } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { photoLabel, PhotoViewer } from '../attachments/PhotoViewer';
import { usePickFiles } from '../attachments/usePickFiles';
import { StoredImage } from '../shared/StoredImage';
import { useOfferUndo } from '../shared/useOfferUndo';
import { useListField } from './useListField';

/** Photos are stored as they are added. Their captions are typed, so they save with the form. */
export function ReportPhotos({ form, report }: { form: Form<ReportInput>; report: WorkReport }) {
  const { id, jobId, photos } = report;
  const device = useDevice();
  const offerUndo = useOfferUndo();
  const { run } = useAction();
  const captions = useListField(form, 'captions');
  const [opened, setOpened] = useState<number | null>(null);
  const keep = (files: StoredFile[], store: Store) => addReportPhotos(store, device, id, files);
  const { pick, pending } = usePickFiles({ jobId }, keep);
  const onTheJob = (useRead(listAttachments, { jobId }) ?? []).filter(
    (file) => isPhoto(file) && !photos.some((photo) => photo.filePath === file.filePath),
  );

  const remove = (photo: ReportPhoto) =>
    run(async (store) => {
      await store.write(removeReportPhoto, photo);
      offerUndo('Photo deleted', () => store.write(putReportPhoto, photo));
    });

  return (
    <Section title="Photos">
      {photos.map((photo, index) => {
        const at = captions.items.findIndex((typed) => typed.id === photo.id);
        const caption = (text: string) => {
          const typed = { id: photo.id, caption: text };
          return at < 0 ? captions.add(typed) : captions.change(at, typed);
        };
        return (
          <Inline key={photo.id} gap="md">
            <Touchable
              aria-label={`View ${photoLabel(photo, index)}`}
              onPress={() => setOpened(index)}
            >
              <StoredImage
                path={photo.smallPath}
                label={photoLabel(photo, index)}
                style={styles.thumbnail}
              />
            </Touchable>
            <Stack fill>
              <Field
                label={`Caption ${index + 1}`}
                placeholder="Before, after…"
                value={captions.items[at]?.caption ?? ''}
                error={captions.errorAt(at, 'caption')}
                onChange={caption}
              />
            </Stack>
          </Inline>
        );
      })}
      {pending && <Text variant="caption">Adding…</Text>}
      <Shortcuts
        items={[
          { label: 'Take photo', icon: Camera, onPress: () => pick('camera') },
          { label: 'Add photos', icon: Images, onPress: () => pick('photos') },
          onTheJob.length > 0 && {
            label: 'From the job',
            icon: Paperclip,
            onPress: () => run((store) => keep(onTheJob, store)),
          },
        ]}
      />
      {opened !== null && (
        <PhotoViewer
          photos={photos}
          first={opened}
          onClose={() => setOpened(null)}
          onDelete={remove}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: 76, height: 76, borderRadius: radius.control },
});
