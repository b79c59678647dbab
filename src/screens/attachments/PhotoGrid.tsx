import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space, useColors } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { StoredImage } from '../shared/StoredImage';
import { photoLabel, PhotoViewer, type Photo, type PhotosProps } from './PhotoViewer';

/** Thumbnails that open full screen. With no photos, it draws nothing. */
export function PhotoGrid<Item extends Photo>({ photos, onDelete }: PhotosProps<Item>) {
  const { sunken } = useColors();
  const [opened, setOpened] = useState<number | null>(null);
  if (photos.length === 0) return null;
  return (
    <View style={styles.grid}>
      {photos.map((photo, index) => (
        <Touchable
          key={photo.filePath}
          aria-label={`View ${photoLabel(photo, index)}`}
          onPress={() => setOpened(index)}
          style={styles.cell}
        >
          <StoredImage
            path={photo.filePath}
            label={photoLabel(photo, index)}
            style={[styles.thumbnail, { backgroundColor: sunken }]}
          />
        </Touchable>
      ))}
      {opened !== null && (
        <PhotoViewer
          photos={photos}
          first={opened}
          onClose={() => setOpened(null)}
          onDelete={onDelete}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -space.xs },
  cell: { width: '33.33%', padding: space.xs },
  thumbnail: { aspectRatio: 1, borderRadius: radius.control },
});
