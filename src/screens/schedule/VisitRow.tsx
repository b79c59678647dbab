import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { StyleSheet, View } from 'react-native';
import { isDue } from '../../core/jobs/completing';
import type { Visit } from '../../core/jobs/schedule';
import { describeMinutes } from '../../core/jobs/time';
import { useBusiness } from '../../hooks/app';
import { Badge } from '../../ui/Badge';
import { IconButton } from '../../ui/Button';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { size, space } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { JobBadge } from '../jobs/JobBadge';
import { JobWords } from '../jobs/JobWords';
import { useCompleteVisits } from './useCompleteVisits';

/** A job in one day's list. Once it is due, its circle completes it, as a follow-up's does. */
export function VisitRow({ visit, onPress }: { visit: Visit; onPress: () => void }) {
  const { format, today } = useBusiness();
  const complete = useCompleteVisits();
  const { title, customerName, scheduledTime: time, lengthMinutes, status, clashes } = visit;
  const when = [time && format.time(time), lengthMinutes && describeMinutes(lengthMinutes)];
  const badge =
    status === 'Scheduled' ? (
      clashes && <Badge label="Clash" tone="danger" />
    ) : (
      <JobBadge status={status} />
    );
  const tick =
    status === 'Completed' ? (
      <View style={styles.done}>
        <Icon glyph={CircleCheck} ink="success" size={24} />
      </View>
    ) : (
      isDue(visit, today) && (
        <IconButton
          label={`Complete: ${title}, ${customerName}`}
          icon={Circle}
          ink="accent"
          onPress={() => complete([visit])}
        />
      )
    );
  return (
    <View style={styles.row}>
      {tick}
      <Touchable onPress={onPress} style={[styles.words, !tick && { paddingLeft: space.md }]}>
        <JobWords job={visit} detail={visit.siteAddress?.split('\n')[0]} badge={badge} />
        {when.some(Boolean) && <Text variant="label">{when.filter(Boolean).join(' · ')}</Text>}
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingLeft: space.xs },
  done: { width: size.target, alignItems: 'center' },
  // Reversed, so that a screen reader begins with the title.
  words: {
    flex: 1,
    flexDirection: 'column-reverse',
    paddingVertical: space.md,
    paddingRight: space.lg,
  },
});
