import { useRouter } from 'expo-router';
import TagIcon from 'lucide-react-native/icons/tag';
import { listTags } from '../../core/tags/tags';
import { useRead } from '../../hooks/useRead';
import { Badge } from '../../ui/Badge';
import { Empty } from '../../ui/Empty';
import { List } from '../../ui/List';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { AddButton } from '../shared/AddButton';
import { COLOR_NAMES, TAG_TONES } from './TagBadges';

export function TagsScreen() {
  const router = useRouter();
  return (
    <Screen title="Tags" scroll={false} footer={<AddButton what="tag" path="/tag/edit" />}>
      <List
        pages={{ items: useRead(listTags) }}
        renderRow={({ id, label, color }) => (
          <Row
            title={label}
            badge={<Badge label={COLOR_NAMES[color]} tone={TAG_TONES[color]} />}
            onPress={() => router.push(`/tag/edit?id=${id}`)}
          />
        )}
        empty={
          <Empty
            icon={TagIcon}
            title="No tags yet"
            hint="Add one to group leads, customers and jobs."
          />
        }
      />
    </Screen>
  );
}
