import { useRouter } from 'expo-router';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import Bell from 'lucide-react-native/icons/bell';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import Lock from 'lucide-react-native/icons/lock';
import { StyleSheet, View } from 'react-native';
import type { LeadSummary } from '../../../core/contacts/lead-list';
import { useBusiness } from '../../../hooks/app';
import { IconButton } from '../../../ui/Button';
import { Icon } from '../../../ui/Icon';
import { Inline } from '../../../ui/layout';
import { Text } from '../../../ui/Text';
import { radius, size, space, useColors } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';
import { useDueWording } from '../../follow-ups/useDueWording';
import { leadAge } from '../LeadRow';
import { DragAfterHold, DragAtOnce } from './draggables';
import type { DragHandlers } from './useCardDrag';

function Summary({ lead }: { lead: LeadSummary }) {
  const { format, today } = useBusiness();
  const wordDue = useDueWording();
  const { name, notes, company, estValueCents, createdAt, dueOn, dueTime } = lead;
  const due = dueOn && dueTime ? wordDue({ dueOn, dueTime }) : null;
  const ink = due?.isOverdue ? 'danger' : 'accent';
  const figures = [estValueCents > 0 && format.money(estValueCents), leadAge(createdAt, today)];
  return (
    <>
      <Text variant="strong" lines={2}>
        {name}
      </Text>
      {notes || company ? (
        <Text variant="caption" ink="ink" lines={1}>
          {notes ?? company}
        </Text>
      ) : null}
      <Text variant="small" ink="muted">
        {figures.filter(Boolean).join(' · ')}
      </Text>
      {due && (
        <Inline gap="xs">
          <Icon glyph={Bell} ink={ink} size={14} />
          <Text variant="small" ink={ink}>
            {due.text}
          </Text>
        </Inline>
      )}
    </>
  );
}

export interface CardActions {
  drag: DragHandlers;
  onMove: (lead: LeadSummary) => void;
}

export function LeadCard({
  lead,
  isLifted,
  drag,
  onMove,
}: CardActions & { lead: LeadSummary; isLifted: boolean }) {
  const router = useRouter();
  const { card, border } = useColors();
  return (
    <View
      style={[
        styles.card,
        { backgroundColor: card, borderColor: border },
        isLifted && styles.lifted,
      ]}
    >
      <DragAfterHold lead={lead} drag={drag}>
        <View style={styles.fill}>
          {/* A long press lifts the card, and so must not open it. */}
          <Touchable
            style={styles.summary}
            onPress={() => router.push(`/lead/${lead.id}`)}
            onLongPress={() => undefined}
          >
            <Summary lead={lead} />
          </Touchable>
        </View>
      </DragAfterHold>
      {lead.customerId ? (
        <View accessible role="img" aria-label="Converted and locked" style={styles.grip}>
          <Icon glyph={Lock} ink="muted" size={18} />
        </View>
      ) : (
        <View>
          <DragAtOnce lead={lead} drag={drag}>
            <View role="img" aria-label={`Drag ${lead.name}`} style={styles.grip}>
              <Icon glyph={GripVertical} ink="muted" />
            </View>
          </DragAtOnce>
          <IconButton
            label={`Move ${lead.name} to`}
            icon={ArrowRightLeft}
            ink="muted"
            onPress={() => onMove(lead)}
          />
        </View>
      )}
    </View>
  );
}

/** The copy of a card that travels with the finger. */
export function FloatingCard({ lead }: { lead: LeadSummary }) {
  const { card, accent } = useColors();
  return (
    <View style={[styles.card, styles.floating, { backgroundColor: card, borderColor: accent }]}>
      <View style={styles.summary}>
        <Summary lead={lead} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    marginBottom: space.sm,
    borderWidth: 1,
    borderRadius: radius.control,
  },
  fill: { flex: 1, flexDirection: 'row' },
  summary: { flex: 1, gap: 2, paddingVertical: space.md, paddingLeft: space.md },
  grip: {
    width: size.target,
    minHeight: size.target,
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
  },
  lifted: { opacity: 0.35 },
  floating: { borderWidth: 2, paddingRight: space.md, transform: [{ rotate: '2deg' }] },
});
