import { useRouter } from 'expo-router';
import Percent from 'lucide-react-native/icons/percent';
import { saveProfile } from '../../core/settings/profile';
import { rateLabel } from '../../core/settings/tax-rates';
import { useBusiness } from '../../hooks/app';
import { useAction } from '../../hooks/useAction';
import { Badge } from '../../ui/Badge';
import { Card, Rows } from '../../ui/Card';
import { Empty } from '../../ui/Empty';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { Toggle } from '../../ui/Toggle';
import { AddButton } from '../shared/AddButton';

export function TaxScreen() {
  const router = useRouter();
  const { profile, rates, format } = useBusiness();
  const { run } = useAction();
  const live = rates.filter((rate) => !rate.retired);

  return (
    <Screen title="Tax" footer={<AddButton what="tax rate" path="/settings/rate" />}>
      {live.length === 0 && (
        <Empty
          icon={Percent}
          title="You charge no tax"
          hint="Your documents leave tax out until you add a rate."
        />
      )}
      <Rows>
        {live.map((rate) => (
          <Row
            key={rate.id}
            title={rateLabel(rate, format)}
            badge={rate.id === profile.defaultTaxRateId && <Badge tone="accent" label="Default" />}
            onPress={() => router.push(`/settings/rate?id=${rate.id}`)}
          />
        ))}
      </Rows>
      {live.length > 1 && (
        <Text variant="caption">
          Choose a rate on each line. A customer in another tax area can have their own, under More
          on their form.
        </Text>
      )}
      {(live.length > 0 || profile.pricesIncludeTax) && (
        <Card>
          <Toggle
            label="My prices include tax"
            hint="Applies to new jobs, documents and price list items."
            value={profile.pricesIncludeTax}
            onChange={(pricesIncludeTax) =>
              run((store) => store.write(saveProfile, { pricesIncludeTax }))
            }
          />
        </Card>
      )}
    </Screen>
  );
}
