import { useRouter } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import { IconButton } from '../../ui/Button';

export function EditButton({ path }: { path: string }) {
  const router = useRouter();
  return <IconButton label="Edit" icon={Pencil} onPress={() => router.push(path)} />;
}
