import Mail from 'lucide-react-native/icons/mail';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Navigation from 'lucide-react-native/icons/navigation';
import Phone from 'lucide-react-native/icons/phone';
import { Platform } from 'react-native';
import { callLink, directionsLink, emailLink, textLink } from '../../core/contacts/links';
import { Shortcuts } from '../../ui/Shortcuts';
import { useOpenLink } from './useOpenLink';

interface ContactDetails {
  phone?: string | null;
  email?: string | null;
  address?: string | null;
  /** Prepared words, which turn Text into "On my way". */
  onMyWay?: string;
}

export function ContactShortcuts({ phone, email, address, onMyWay }: ContactDetails) {
  const openLink = useOpenLink();
  const open = (url: string) => () => void openLink(url);
  return (
    <Shortcuts
      items={[
        phone && { label: 'Call', icon: Phone, onPress: open(callLink(phone)) },
        phone && {
          label: onMyWay ? 'On my way' : 'Text',
          icon: MessageSquare,
          onPress: open(textLink(phone, onMyWay)),
        },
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
