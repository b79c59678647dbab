import type { BookSummary } from '../../core/backup/summary';
import { counted } from '../../core/base/format';
import { Card } from '../../ui/Card';
import { Stack } from '../../ui/layout';
import { Text } from '../../ui/Text';

interface BookCardProps {
  summary: BookSummary;
  caption?: string;
  files?: number;
}

/** Whose records these are, and how many. */
export function BookCard({ summary, caption, files = 0 }: BookCardProps) {
  const held = Object.entries({ ...summary.counts, file: files }).flatMap(([kind, count]) =>
    count ? counted(count, kind).replace(' ', '\u00a0') : [],
  );
  return (
    <Card>
      <Stack gap="xs">
        <Text variant="heading">{summary.business ?? 'No business yet'}</Text>
        {caption ? <Text variant="caption">{caption}</Text> : null}
      </Stack>
      <Text>{held.join(', ') || 'No records'}</Text>
    </Card>
  );
}
