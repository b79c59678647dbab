import { useRouter } from 'expo-router';
import Banknote from 'lucide-react-native/icons/banknote';
import FileText from 'lucide-react-native/icons/file-text';
import Hash from 'lucide-react-native/icons/hash';
import List from 'lucide-react-native/icons/list';
import Percent from 'lucide-react-native/icons/percent';
import Store from 'lucide-react-native/icons/store';
import { rateLabel } from '../../core/settings/tax-rates';
import { useBusiness } from '../../hooks/app';
import { Rows, Section } from '../../ui/Card';
import { Row } from '../../ui/Row';

export function BusinessSettingsRows() {
  const router = useRouter();
  const { profile, rates, format } = useBusiness();
  const open = (path: string) => () => router.push(`/settings/${path}`);
  const taxes = rates.filter((rate) => !rate.retired).map((rate) => rateLabel(rate, format));
  return (
    <Section title="Business">
      <Rows>
        <Row
          icon={Store}
          title="Business profile"
          detail={profile.name}
          onPress={open('profile?part=business')}
        />
        <Row
          icon={Banknote}
          title="Getting paid"
          detail="Terms, bank details, payment link"
          onPress={open('profile?part=payment')}
        />
        <Row
          icon={Percent}
          title="Tax"
          detail={taxes.length ? taxes : 'None charged'}
          onPress={open('tax')}
        />
        <Row
          icon={List}
          title="Price list"
          detail="Your usual work and parts"
          onPress={open('prices')}
        />
        <Row
          icon={FileText}
          title="Documents"
          detail="Paper, colour, titles and terms"
          onPress={open('profile?part=documents')}
        />
        <Row
          icon={Hash}
          title="Numbering"
          detail="Prefixes and next numbers"
          onPress={open('profile?part=numbering')}
        />
      </Rows>
    </Section>
  );
}
