import { useRouter } from 'expo-router';
import BellRing from 'lucide-react-native/icons/bell-ring';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Share from 'lucide-react-native/icons/share';
import { counted } from '../../core/base/format';
import { readOwed } from '../../core/billing/document-list';
import { countToShare } from '../../core/billing/share-queue';
import { useFormat } from '../../hooks/app';
import { useRead } from '../../hooks/useRead';
import { Rows } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { Inline } from '../../ui/layout';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';

export function OwedCard() {
  const owed = useRead(readOwed);
  const toShare = useRead(countToShare) ?? 0;
  const format = useFormat();
  const router = useRouter();
  if (!owed) return null;
  return (
    <Rows>
      <Touchable
        onPress={() => router.navigate('/money?type=invoice&show=Owed')}
        style={{ padding: space.lg }}
      >
        <Inline spread>
          <Text variant="label" ink="muted">
            Owed to you
          </Text>
          <Icon glyph={ChevronRight} ink="muted" size={20} />
        </Inline>
        <Text variant="figure">{format.money(owed.cents)}</Text>
        <Text variant="caption">
          {owed.count ? counted(owed.count, 'unpaid invoice') : 'No unpaid invoices'}
        </Text>
      </Touchable>
      {owed.overdueCount > 0 && (
        <Row
          icon={BellRing}
          ink="danger"
          title={`Chase ${owed.overdueCount} overdue`}
          value={format.money(owed.overdueCents)}
          onPress={() => router.push('/chasing')}
        />
      )}
      {toShare > 0 && (
        <Row
          icon={Share}
          ink="accent"
          title={`Share ${counted(toShare, 'invoice')}`}
          onPress={() => router.push('/to-share')}
        />
      )}
    </Rows>
  );
}
