import { useLocalSearchParams, useNavigation, useRouter } from 'expo-router';
import { useGoBack } from '../../ui/Screen';

/**
 * Goes back from a record that is being deleted. Records link to each other in circles, so it also
 * passes any earlier screen of the same record.
 */
export function useLeaveRecord(): () => void {
  const { id } = useLocalSearchParams<{ id: string }>();
  const navigation = useNavigation();
  const router = useRouter();
  const goBack = useGoBack();
  return () => {
    const behind = navigation.getState()?.routes.slice(0, -1) ?? [];
    const earliest = behind.findIndex(({ params }) => params && 'id' in params && params.id === id);
    if (earliest === -1) goBack();
    else if (earliest === 0) router.dismissTo('/');
    else router.dismiss(behind.length - earliest + 1);
  };
}
