import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';
import { counted } from '../../../core/base/format';
import { listLeads } from '../../../core/contacts/lead-list';
import type { LeadStage } from '../../../core/db/tables/contacts';
import { useFormat } from '../../../hooks/app';
import { usePages } from '../../../hooks/useRead';
import { Text } from '../../../ui/Text';
import { radius, space, useColors } from '../../../ui/theme';
import { COLUMN_WIDTH } from './geometry';
import { LeadCard, type CardActions } from './LeadCard';

/** About one card. Cards are costly to draw, and several columns open at once. */
const DRAWN_AHEAD = 110;

interface ColumnProps extends CardActions {
  stage: LeadStage;
  total: { count: number; valueCents: number } | undefined;
  /** A card is being held over it. */
  isTarget: boolean;
  isReached: boolean;
  liftedId: string | undefined;
}

export function Column({ stage, total, isTarget, isReached, liftedId, ...actions }: ColumnProps) {
  const format = useFormat();
  const { sunken, accent, accentSoft } = useColors();
  const { items, loadMore } = usePages(listLeads, { stage });
  const surface = isTarget
    ? { backgroundColor: accentSoft, borderColor: accent }
    : { backgroundColor: sunken, borderColor: sunken };

  return (
    <View role="group" aria-label={stage} style={[styles.column, surface]}>
      <View style={styles.head}>
        <Text variant="strong" role="heading">
          {stage}
        </Text>
        <Text variant="caption">
          {total && `${counted(total.count, 'lead')} · ${format.money(total.valueCents)}`}
        </Text>
      </View>
      <FlashList
        data={isReached ? items : undefined}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <LeadCard lead={item} isLifted={item.id === liftedId} {...actions} />
        )}
        onEndReached={loadMore}
        drawDistance={DRAWN_AHEAD}
        maintainVisibleContentPosition={{ disabled: true }}
        showsVerticalScrollIndicator={false}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  column: {
    width: COLUMN_WIDTH,
    paddingHorizontal: space.xs,
    borderWidth: 2,
    borderRadius: radius.card,
  },
  head: { padding: space.sm },
});
