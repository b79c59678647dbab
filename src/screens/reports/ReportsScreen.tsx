import { useRouter } from 'expo-router';
import Banknote from 'lucide-react-native/icons/banknote';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Percent from 'lucide-react-native/icons/percent';
import Trophy from 'lucide-react-native/icons/trophy';
import Users from 'lucide-react-native/icons/users';
import { REPORT_TITLES } from '../../core/reports/reports';
import { useBusiness } from '../../hooks/app';
import { Rows } from '../../ui/Card';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';

const REPORTS = [
  { kind: 'sales', icon: ChartColumn, detail: 'Month by month' },
  { kind: 'debt', icon: Hourglass, detail: 'What is owed, and for how long' },
  { kind: 'customers', icon: Users, detail: 'Who you invoice most' },
  { kind: 'quotes', icon: Trophy, detail: 'Accepted, declined and unanswered' },
] as const;
const TAX_REPORTS = [
  { kind: 'taxInvoiced', icon: Percent, detail: 'What you have charged, by rate' },
  { kind: 'taxReceived', icon: Banknote, detail: 'What you have been paid, by rate' },
] as const;

export function ReportsScreen() {
  const router = useRouter();
  const hasChargedTax = useBusiness().rates.length > 0;
  return (
    <Screen title="Reports">
      <Rows>
        {[...REPORTS, ...(hasChargedTax ? TAX_REPORTS : [])].map(({ kind, ...row }) => (
          <Row
            key={kind}
            {...row}
            title={REPORT_TITLES[kind]}
            onPress={() => router.push(`/reports/${kind}`)}
          />
        ))}
      </Rows>
    </Screen>
  );
}
