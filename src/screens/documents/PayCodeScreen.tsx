import { useLocalSearchParams, useRouter } from 'expo-router';
import QrCode from 'lucide-react-native/icons/qr-code';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { readDocumentHead } from '../../core/billing/documents';
import { documentName } from '../../core/billing/wording';
import { qrCode } from '../../core/printing/qr-code';
import { paymentLinkFor } from '../../core/settings/payment-link';
import { useBusiness } from '../../hooks/app';
import { useRead } from '../../hooks/useRead';
import { Button } from '../../ui/Button';
import { Empty } from '../../ui/Empty';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';

/** Held out for the customer to scan on the doorstep. */
export function PayCodeScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const router = useRouter();
  const { profile, format } = useBusiness();
  const invoice = useRead(readDocumentHead, id);
  const link = invoice && paymentLinkFor(profile, invoice);
  if (!link) {
    return (
      <Screen title="Scan to pay">
        {invoice && (
          <Empty
            icon={QrCode}
            title="No code to show"
            hint="It needs an unpaid invoice, and a payment link in Settings."
          />
        )}
      </Screen>
    );
  }

  const { size, path } = qrCode(link);
  return (
    <Screen
      title="Scan to pay"
      subtitle={documentName(invoice)}
      footer={
        <Button
          kind="main"
          label="Record payment"
          onPress={() => router.replace(`/payment/new?invoiceId=${id}`)}
        />
      }
    >
      <Text variant="figure" align="center">
        {format.money(invoice.balanceCents)}
      </Text>
      <View
        accessible
        role="img"
        aria-label="Payment code"
        style={{ width: '100%', maxWidth: 360, aspectRatio: 1, alignSelf: 'center' }}
      >
        {/* Scanners need dark on light, in either theme. */}
        <Svg viewBox={`0 0 ${size} ${size}`}>
          <Rect width={size} height={size} rx={1.5} fill="white" />
          <Path d={path} fill="black" />
        </Svg>
      </View>
      <Text variant="caption" align="center">
        {link}
      </Text>
    </Screen>
  );
}
