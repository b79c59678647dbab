import ImagePlus from 'lucide-react-native/icons/image-plus';
import { StyleSheet, View } from 'react-native';
import { storeImage } from '../../core/base/stored-images';
import { LOGO_LIMITS } from '../../core/settings/profile';
import { useDevice } from '../../hooks/app';
import { useAction } from '../../hooks/useAction';
import { Button } from '../../ui/Button';
import { FieldFrame } from '../../ui/Field';
import { Inline } from '../../ui/layout';
import { radius, space, useColors } from '../../ui/theme';
import { StoredImage } from '../shared/StoredImage';

export function LogoField({
  value,
  onChange,
}: {
  value: string | null;
  onChange: (path: string | null) => void;
}) {
  const device = useDevice();
  const { border } = useColors();
  const { run, pending } = useAction();
  const choose = () =>
    run(async () => {
      const [picked] = await device.pickers.photos({ multiple: false });
      if (picked) onChange(await storeImage(device, picked, LOGO_LIMITS));
    });

  return (
    <FieldFrame label="Logo">
      {value ? (
        <Inline wrap>
          <View style={[styles.paper, { borderColor: border }]}>
            <StoredImage path={value} label="Your logo" contentFit="contain" style={styles.logo} />
          </View>
          <Button kind="quiet" label="Change" busy={pending} onPress={choose} />
          <Button kind="quiet" label="Remove" onPress={() => onChange(null)} />
        </Inline>
      ) : (
        <Button icon={ImagePlus} label="Add a logo" busy={pending} onPress={choose} />
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  // White in both themes, as it will be on paper.
  paper: {
    padding: space.sm,
    borderWidth: 1,
    borderRadius: radius.control,
    backgroundColor: 'white',
  },
  logo: { width: 120, height: 56 },
});
