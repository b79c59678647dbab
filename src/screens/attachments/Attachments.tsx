import Camera from 'lucide-react-native/icons/camera';
import ExternalLink from 'lucide-react-native/icons/external-link';
import FileIcon from 'lucide-react-native/icons/file';
import Images from 'lucide-react-native/icons/images';
import Paperclip from 'lucide-react-native/icons/paperclip';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import {
  attachFiles,
  deleteAttachment,
  listAttachments,
  restoreAttachment,
  type Attachment,
} from '../../core/attachments/attachments';
import { isPhoto, openFile, shareFile } from '../../core/attachments/stored-files';
import { localDate } from '../../core/base/calendar';
import type { Owner } from '../../core/timeline/owner';
import { useDevice, useFormat } from '../../hooks/app';
import { useAction } from '../../hooks/useAction';
import { usePages } from '../../hooks/useRead';
import { Button } from '../../ui/Button';
import { Rows } from '../../ui/Card';
import { useDialog } from '../../ui/Dialog';
import { Stack } from '../../ui/layout';
import { Row } from '../../ui/Row';
import { Shortcuts } from '../../ui/Shortcuts';
import { Text } from '../../ui/Text';
import { useOfferUndo } from '../shared/useOfferUndo';
import { PhotoGrid } from './PhotoGrid';
import { usePickFiles } from './usePickFiles';

function fileSize(bytes: number): string {
  const kilobytes = Math.ceil(bytes / 1024);
  return kilobytes < 1000 ? `${kilobytes} KB` : `${Math.round(kilobytes / 1024)} MB`;
}

/** A record's photos and files, and the ways to add more. */
export function Attachments({ owner }: { owner: Owner }) {
  const device = useDevice();
  const format = useFormat();
  const dialog = useDialog();
  const offerUndo = useOfferUndo();
  const { run } = useAction();
  const { items, loadMore } = usePages(listAttachments, owner);
  const { pick, pending } = usePickFiles(owner, (files, store) =>
    store.write(attachFiles, owner, files),
  );

  const remove = ({ id }: Attachment) =>
    run(async (store) => {
      const deleted = await store.write(deleteAttachment, id);
      offerUndo('Attachment deleted', () => store.write(restoreAttachment, deleted));
    });

  const offer = (file: Attachment) =>
    dialog.menu(file.name, [
      { label: 'Open', icon: ExternalLink, onPress: () => run(() => openFile(device, file)) },
      { label: 'Share', icon: Share, onPress: () => run(() => shareFile(device, file)) },
      { label: 'Delete', icon: Trash, destructive: true, onPress: () => remove(file) },
    ]);

  return (
    <Stack gap="sm">
      <Shortcuts
        items={[
          { label: 'Take photo', icon: Camera, onPress: () => pick('camera') },
          { label: 'Add photos', icon: Images, onPress: () => pick('photos') },
          { label: 'Add file', icon: Paperclip, onPress: () => pick('file') },
        ]}
      />
      {(pending || items?.length === 0) && (
        <Text variant="caption">{pending ? 'Adding…' : 'No photos or files yet.'}</Text>
      )}
      <PhotoGrid photos={items?.filter(isPhoto) ?? []} onDelete={remove} />
      <Rows>
        {items
          ?.filter((file) => !isPhoto(file))
          .map((file) => (
            <Row
              key={file.id}
              icon={FileIcon}
              title={file.name}
              detail={[fileSize(file.sizeBytes), format.date(localDate(new Date(file.createdAt)))]}
              onPress={() => offer(file)}
            />
          ))}
      </Rows>
      {loadMore && <Button kind="quiet" label="Show more" onPress={loadMore} />}
    </Stack>
  );
}
