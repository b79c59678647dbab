import { Image, type ImageProps } from 'expo-image';
import { useStoredUri } from '../../hooks/useStoredUri';

export function StoredImage({
  path,
  label,
  ...image
}: { path: string; label: string } & Pick<ImageProps, 'style' | 'contentFit'>) {
  return (
    <Image {...image} source={useStoredUri(path)} accessibilityLabel={label} cachePolicy="memory" />
  );
}
