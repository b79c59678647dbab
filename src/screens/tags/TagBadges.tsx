import type { TagColor } from '../../core/db/tables/history';
import { Badge } from '../../ui/Badge';
import { Inline } from '../../ui/layout';
import type { Tone } from '../../ui/theme';

export const COLOR_NAMES: Record<TagColor, string> = {
  blue: 'Blue',
  green: 'Green',
  amber: 'Amber',
  red: 'Red',
  plum: 'Plum',
  grey: 'Grey',
};

export const TAG_TONES: Record<TagColor, Tone> = {
  blue: 'info',
  green: 'success',
  amber: 'warning',
  red: 'danger',
  plum: 'accent',
  grey: 'neutral',
};

/** A tag that is not saved yet has no colour. */
export function TagBadges({ tags }: { tags: { label: string; color?: TagColor }[] | undefined }) {
  if (!tags?.length) return null;
  return (
    <Inline wrap>
      {tags.map(({ label, color = 'grey' }) => (
        <Badge key={label} label={label} tone={TAG_TONES[color]} />
      ))}
    </Inline>
  );
}
