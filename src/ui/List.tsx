import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from './Button';
import { Rows } from './Card';
import { Stack } from './layout';
import { radius, space, useColors } from './theme';

export interface Pages<Item> {
  /** Undefined until the first page has loaded. */
  items: Item[] | undefined;
  /** Absent on the last page. */
  loadMore?: () => void;
}

interface ListProps<Item> {
  pages: Pages<Item>;
  renderRow: (item: Item) => ReactNode;
  empty: ReactElement;
}

/** A virtualised card of rows that fills the screen and loads more as it scrolls. */
export function List<Item extends { id: string }>({
  pages,
  renderRow,
  empty,
  header,
}: ListProps<Item> & { header?: ReactElement }) {
  const { card, border } = useColors();
  const { items, loadMore } = pages;
  return (
    <FlashList
      data={items}
      keyExtractor={(item) => item.id}
      renderItem={({ item, index }) => (
        <View
          style={[
            styles.row,
            { backgroundColor: card, borderColor: border },
            index === 0 && styles.first,
            index + 1 === items?.length && styles.last,
          ]}
        >
          {renderRow(item)}
        </View>
      )}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      ListEmptyComponent={items && empty}
      onEndReached={loadMore}
      onEndReachedThreshold={1}
      // A new first row should appear, not push itself out of sight.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    />
  );
}

/** Nothing here is virtualised, so a screen opens with only a few rows. */
const FIRST_ROWS = 12;

/** The same pages inside a screen that already scrolls, with a button for the next. */
export function InlineList<Item extends { id: string }>({
  pages,
  renderRow,
  empty,
}: ListProps<Item>) {
  const { items, loadMore } = pages;
  const [isExpanded, setIsExpanded] = useState(false);
  if (!items) return null;
  if (items.length === 0) return empty;
  const shown = isExpanded ? items : items.slice(0, FIRST_ROWS);
  const showMore = shown.length < items.length ? () => setIsExpanded(true) : loadMore;
  return (
    <Stack gap="sm">
      <Rows>
        {shown.map((item) => (
          <View key={item.id}>{renderRow(item)}</View>
        ))}
      </Rows>
      {showMore && <Button kind="quiet" label="Show more" onPress={showMore} />}
    </Stack>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.lg, paddingBottom: space.lg },
  header: { paddingBottom: space.lg },
  row: { borderWidth: 1, borderTopWidth: 0 },
  first: { borderTopWidth: 1, borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  last: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
});
