import TagIcon from 'lucide-react-native/icons/tag';
import { useState } from 'react';
import { readTagsOf, setTags } from '../../core/tags/tag-links';
import { listTags } from '../../core/tags/tags';
import type { Owner } from '../../core/timeline/owner';
import { useAction } from '../../hooks/useAction';
import { useRead } from '../../hooks/useRead';
import { Button } from '../../ui/Button';
import { Stack } from '../../ui/layout';
import { TagBadges } from './TagBadges';
import { TagSheet } from './TagSheet';

interface TagsFieldProps {
  value: string[];
  onChange: (labels: string[]) => void;
}

export function TagsField({ value, onChange }: TagsFieldProps) {
  const known = useRead(listTags) ?? [];
  const [editing, setEditing] = useState(false);

  function finish(labels: string[]) {
    setEditing(false);
    if (labels.join('\n') !== value.join('\n')) onChange(labels);
  }

  return (
    <Stack gap="sm">
      <TagBadges
        tags={value.map((label) => known.find((tag) => tag.label === label) ?? { label })}
      />
      <Button
        icon={TagIcon}
        label={value.length > 0 ? 'Edit tags' : 'Add tags'}
        onPress={() => setEditing(true)}
      />
      {editing && (
        <TagSheet known={known.map(({ label }) => label)} initial={value} onDone={finish} />
      )}
    </Stack>
  );
}

/** A record's tags, saved as soon as they are chosen. */
export function Tags({ owner }: { owner: Owner }) {
  const tags = useRead(readTagsOf, owner);
  const { run } = useAction();
  if (!tags) return null;
  return (
    <TagsField
      value={tags.map(({ label }) => label)}
      onChange={(labels) => run((store) => store.write(setTags, owner, labels))}
    />
  );
}
