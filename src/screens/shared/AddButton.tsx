import { useRouter } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { Button } from '../../ui/Button';

/** A list's main action, which opens the form for one more. */
export function AddButton({ what, path }: { what: string; path: string }) {
  const router = useRouter();
  return <Button kind="main" icon={Plus} label={`Add ${what}`} onPress={() => router.push(path)} />;
}
