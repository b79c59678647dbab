import { useRouter } from 'expo-router';
import Files from 'lucide-react-native/icons/files';
import { counted } from '../../core/base/format';
import { readToInvoiceDigest } from '../../core/billing/to-invoice';
import { useRead } from '../../hooks/useRead';
import { Rows, Section } from '../../ui/Card';
import { Row } from '../../ui/Row';
import { UnbilledRow } from './UnbilledRow';

export function ToInvoiceSection() {
  const router = useRouter();
  const digest = useRead(readToInvoiceDigest);
  if (!digest?.jobs) return null;
  return (
    <Section title="To invoice">
      <Rows>
        {digest.latest.map((customer) => (
          <UnbilledRow key={customer.id} customer={customer} />
        ))}
        {digest.customers > 1 && (
          <Row
            icon={Files}
            ink="accent"
            title="Invoice everyone"
            detail={`${counted(digest.jobs, 'job')} for ${digest.customers} customers`}
            onPress={() => router.push('/to-invoice')}
          />
        )}
      </Rows>
    </Section>
  );
}
