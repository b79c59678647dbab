import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { Modal, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { shareFile } from '../../core/attachments/stored-files';
import { useDevice } from '../../hooks/app';
import { useAction } from '../../hooks/useAction';
import { IconButton } from '../../ui/Button';
import { FieldError } from '../../ui/Field';
import { Inline, Stack } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { space, useColors } from '../../ui/theme';
import { ZoomablePhoto } from './ZoomablePhoto';

export interface Photo {
  filePath: string;
  name?: string;
}

export interface PhotosProps<Item extends Photo> {
  photos: Item[];
  /** Without it, the photos cannot be deleted. */
  onDelete?: (photo: Item) => void;
}

export const photoLabel = (photo: Photo, index: number) => photo.name ?? `Photo ${index + 1}`;

export function PhotoViewer<Item extends Photo>({
  photos,
  first,
  onClose,
  onDelete,
}: PhotosProps<Item> & { first: number; onClose: () => void }) {
  const device = useDevice();
  const { ground } = useColors();
  const insets = useSafeAreaInsets();
  const { run } = useAction();
  const [index, setIndex] = useState(first);
  const [problem, setProblem] = useState<string>();
  const photo = photos[index];
  if (!photo) return null;

  const { filePath } = photo;
  const label = photoLabel(photo, index);
  const turn = (step: number) => photos[index + step] && setIndex(index + step);
  const format = filePath.endsWith('.png') ? 'png' : 'jpeg';
  const file = { filePath, name: photo.name ?? `${label}.${format}`, mime: `image/${format}` };
  // iOS cannot show a dialog over this, so a failure is told in place.
  const share = () =>
    run(() => shareFile(device, file).catch(() => setProblem('This photo could not be shared.')));

  function remove(chosen: Item) {
    onClose();
    onDelete?.(chosen);
  }

  return (
    <Modal
      aria-label="Photo viewer"
      visible
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <GestureHandlerRootView
        style={[
          styles.viewer,
          {
            backgroundColor: ground,
            paddingTop: insets.top + space.xs,
            paddingBottom: insets.bottom + space.sm,
          },
        ]}
      >
        <Inline>
          <IconButton label="Close" icon={X} onPress={onClose} />
          <Stack gap="none" fill>
            <Text variant="strong" lines={1}>
              {label}
            </Text>
            <Text variant="caption">{`${index + 1} of ${photos.length}`}</Text>
            <FieldError message={problem} />
          </Stack>
        </Inline>
        <ZoomablePhoto key={filePath} path={filePath} label={label} onSwipe={turn} />
        <Inline spread>
          <IconButton
            label="Previous photo"
            icon={ChevronLeft}
            disabled={index === 0}
            onPress={() => turn(-1)}
          />
          <IconButton label="Share" icon={Share} onPress={share} />
          {onDelete && (
            <IconButton label="Delete" icon={Trash} ink="danger" onPress={() => remove(photo)} />
          )}
          <IconButton
            label="Next photo"
            icon={ChevronRight}
            disabled={index === photos.length - 1}
            onPress={() => turn(1)}
          />
        </Inline>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({ viewer: { flex: 1, gap: space.sm } });
