import { useRouter } from 'expo-router';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Circle from 'lucide-react-native/icons/circle';
import { StyleSheet, View } from 'react-native';
import { followUpSubject, type FollowUp } from '../../core/follow-ups/follow-up-list';
import { setFollowUpDone, snoozeFollowUp } from '../../core/follow-ups/follow-ups';
import { quickTimes } from '../../core/follow-ups/times';
import { ownerOf } from '../../core/timeline/owner';
import { useDevice } from '../../hooks/app';
import { useAction } from '../../hooks/useAction';
import { IconButton } from '../../ui/Button';
import { useDialog } from '../../ui/Dialog';
import { Text } from '../../ui/Text';
import { size, space } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { recordPath } from '../records/record-routes';
import { useOfferUndo } from '../shared/useOfferUndo';
import { useDueWording } from './useDueWording';

interface FollowUpRowProps {
  followUp: FollowUp;
  /** Names the record and opens it, for lists that mix them. */
  byRecord?: boolean;
}

export function FollowUpRow({ followUp, byRecord }: FollowUpRowProps) {
  const router = useRouter();
  const dialog = useDialog();
  const offerUndo = useOfferUndo();
  const { now } = useDevice();
  const { run } = useAction();
  const wordDue = useDueWording();
  const { id, note } = followUp;
  const title = byRecord ? followUpSubject(followUp) : (note ?? 'Follow up');
  const { text, isOverdue } = wordDue(followUp);
  const edit = () => router.push(`/follow-up/edit?id=${id}`);

  const finish = () =>
    run(async (store) => {
      await store.write(setFollowUpDone, id, true);
      offerUndo('Follow-up done', () => store.write(setFollowUpDone, id, false));
    });

  const snooze = () =>
    dialog.menu('Snooze until', [
      ...quickTimes(now()).map(({ label, due }) => ({
        label,
        detail: wordDue(due).text,
        onPress: () => run((store) => store.write(snoozeFollowUp, id, due)),
      })),
      { label: 'Pick a time', onPress: edit },
    ]);

  return (
    <View style={styles.row}>
      <IconButton label={`Mark done: ${title}`} icon={Circle} ink="accent" onPress={finish} />
      <Touchable
        style={styles.words}
        onPress={byRecord ? () => router.push(recordPath(ownerOf(followUp))) : edit}
      >
        <Text variant="strong" lines={2}>
          {title}
        </Text>
        {byRecord && note ? <Text lines={2}>{note}</Text> : null}
        <Text variant="caption" ink={isOverdue ? 'danger' : 'muted'}>
          {text}
        </Text>
      </Touchable>
      <IconButton label={`Snooze: ${title}`} icon={AlarmClock} ink="muted" onPress={snooze} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: space.xs },
  words: { flex: 1, minHeight: size.mainAction, paddingVertical: space.md },
});
