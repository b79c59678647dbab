import Mail from 'lucide-react-native/icons/mail';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Navigation from 'lucide-react-native/icons/navigation';
import Phone from 'lucide-react-native/icons/phone';
import { Platform } from 'react-native';
import { callLink, directionsLink, emailLink, textLink } from '../../core/contacts/links';
import { useDevice } from '../../hooks/app';
import { Shortcuts } from '../../ui/Shortcuts';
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

interface ContactDetails {
  phone?: string | null;
  email?: string | null;
  address?: string | null;
}

export function ContactShortcuts({ phone, email, address }: ContactDetails) {
  const openLink = useOpenLink();
  const open = (url: string) => () => void openLink(url);
  return (
    <Shortcuts
      items={[
        phone && { label: 'Call', icon: Phone, onPress: open(callLink(phone)) },
        phone && { label: 'Text', icon: MessageSquare, onPress: open(textLink(phone)) },
        email && { label: 'Email', icon: Mail, onPress: open(emailLink(email)) },
        address && {
          label: 'Directions',
          icon: Navigation,
          onPress: open(directionsLink(address, Platform.OS)),
        },
      ]}
    />
  );
}
