import { useDevice } from '../../hooks/app';
import { useToast } from '../../ui/Toast';

/** Opens a link in another app, and says so when the phone has none for it. */
export function useOpenLink() {
  const { openLink } = useDevice();
  const toast = useToast();
  return async (url: string) => {
    const opened = await openLink(url);
    if (!opened) toast({ message: 'No app on this phone can open that.' });
    return opened;
  };
}
