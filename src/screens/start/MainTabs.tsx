import { useRouter } from 'expo-router';
import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import House from 'lucide-react-native/icons/house';
import Sprout from 'lucide-react-native/icons/sprout';
import Users from 'lucide-react-native/icons/users';
import Wallet from 'lucide-react-native/icons/wallet';
import Wrench from 'lucide-react-native/icons/wrench';
import { TabBar } from '../../ui/TabBar';
import { usePhotoRecovery } from '../attachments/usePhotoRecovery';
import { useReminders } from '../follow-ups/useReminders';
import { guardScreen } from './RootStack';

const TABS = [
  { name: 'index', href: '/', label: 'Home', icon: House },
  { name: 'leads', href: '/leads', label: 'Leads', icon: Sprout },
  { name: 'jobs', href: '/jobs', label: 'Jobs', icon: Wrench },
  { name: 'money', href: '/money', label: 'Money', icon: Wallet },
  { name: 'customers', href: '/customers', label: 'Customers', icon: Users },
];

function MainTabBar({ state }: BottomTabBarProps) {
  const router = useRouter();
  const current = state.routes[state.index]?.name;
  return (
    <TabBar
      tabs={TABS.map((tab) => ({
        ...tab,
        selected: tab.name === current,
        onPress: () => router.navigate(tab.href),
      }))}
    />
  );
}

export function MainTabs() {
  useReminders();
  usePhotoRecovery();
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      screenLayout={guardScreen}
      tabBar={(props) => <MainTabBar {...props} />}
    >
      {TABS.map(({ name }) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}
