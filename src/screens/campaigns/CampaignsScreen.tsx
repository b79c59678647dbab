import { useRouter } from 'expo-router';
import Megaphone from 'lucide-react-native/icons/megaphone';
import { counted } from '../../core/base/format';
import { listCampaignResults, winRate } from '../../core/campaigns/campaigns';
import { useFormat } from '../../hooks/app';
import { useRead } from '../../hooks/useRead';
import { Badge } from '../../ui/Badge';
import { Empty } from '../../ui/Empty';
import { List } from '../../ui/List';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { AddButton } from '../shared/AddButton';

export function CampaignsScreen() {
  const router = useRouter();
  const format = useFormat();
  return (
    <Screen
      title="Campaigns"
      scroll={false}
      footer={<AddButton what="campaign" path="/campaign/edit" />}
    >
      <List
        pages={{ items: useRead(listCampaignResults) }}
        renderRow={(campaign) => (
          <Row
            title={campaign.name}
            detail={[counted(campaign.leadCount, 'lead'), `${campaign.wonCount} won`]}
            value={format.money(campaign.wonCents)}
            badge={
              campaign.wonCount > 0 && <Badge tone="success" label={`${winRate(campaign)}% won`} />
            }
            onPress={() => router.push(`/campaign/${campaign.id}`)}
          />
        )}
        empty={
          <Empty
            icon={Megaphone}
            title="No campaigns yet"
            hint="Add a flyer drop or an advert, choose it on each lead it brings, and see what it wins."
          />
        }
      />
    </Screen>
  );
}
