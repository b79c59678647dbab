import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ContactRef } from '../../core/contacts/contact-fields';
import { markDifferent } from '../../core/contacts/duplicate-pairs';
import { mergeContacts } from '../../core/records/merge';
import { previewMerge, type MergeRow } from '../../core/records/merge-preview';
import type { Owner } from '../../core/timeline/owner';
import { useAction } from '../../hooks/useAction';
import { useRead } from '../../hooks/useRead';
import { Badge } from '../../ui/Badge';
import { Button } from '../../ui/Button';
import { Rows } from '../../ui/Card';
import { useDialog } from '../../ui/Dialog';
import { Inline, Stack } from '../../ui/layout';
import { Screen, useGoBack } from '../../ui/Screen';
import { Compact, Text } from '../../ui/Text';
import { space } from '../../ui/theme';
import { RECORD_KINDS } from './record-routes';

interface MergePreviewProps {
  pair: [ContactRef, ContactRef];
  onMerged: (kept: Owner) => void;
}

export function MergePreview({ pair, onMerged }: MergePreviewProps) {
  const dialog = useDialog();
  const goBack = useGoBack();
  const { run, pending } = useAction();
  const [[keep, duplicate], setOrder] = useState(pair);
  const preview = useRead(previewMerge, keep, duplicate);
  if (!preview) return <Screen title="Merge" />;
  const { kept, other, rows } = preview;

  const merge = () =>
    run(async (store) => {
      const title = `Merge into ${kept.name}?`;
      if (
        !(await dialog.confirm({
          title,
          message: 'A merge cannot be undone.',
          action: 'Merge them',
        }))
      )
        return;
      onMerged(await store.write(mergeContacts, keep, duplicate));
    });

  const keepApart = () =>
    run(async (store) => {
      await store.write(markDifferent, keep, duplicate);
      goBack();
    });
  const footer = (
    <Inline>
      <Button fill label="Not the same" disabled={pending} onPress={keepApart} />
      <Button fill kind="main" label="Merge" busy={pending} onPress={merge} />
    </Inline>
  );

  return (
    <Screen title="Merge" footer={footer}>
      <Text>
        All history, jobs, documents, payments, files, follow-ups and tags move to the record that
        is kept.
      </Text>
      <Rows>
        <SideBySide
          left={<Heading title="Keep" kind={kept.kind} />}
          right={<Heading title="Archive" kind={other.kind} />}
        />
        {rows.map((row) => (
          <Comparison key={row.field} row={row} />
        ))}
      </Rows>
      {kept.kind === other.kind && (
        <Button
          icon={ArrowLeftRight}
          label="Keep the other one"
          onPress={() => setOrder([duplicate, keep])}
        />
      )}
    </Screen>
  );
}

function Heading({ title, kind }: { title: string; kind: ContactRef['kind'] }) {
  return (
    <>
      <Text variant="heading">{title}</Text>
      <Text variant="caption">{RECORD_KINDS[kind].label}</Text>
    </>
  );
}

function Comparison({ row: { label, kept, other, outcome } }: { row: MergeRow }) {
  const right = (
    <>
      <Text ink={outcome === 'fills' ? 'ink' : 'muted'}>{other ?? '–'}</Text>
      <Inline>
        {outcome === 'fills' && <Badge tone="success" label="Fills the blank" />}
        {outcome === 'noted' && <Badge label="Kept in a note" />}
      </Inline>
    </>
  );
  return <SideBySide label={label} left={<Text>{kept ?? '–'}</Text>} right={right} />;
}

function SideBySide({ label, left, right }: { label?: string; left: ReactNode; right: ReactNode }) {
  return (
    <View style={styles.row}>
      {label ? (
        <Text variant="small" ink="muted">
          {label}
        </Text>
      ) : null}
      <Compact>
        <Inline gap="md" align="flex-start">
          <Stack gap="none" fill>
            {left}
          </Stack>
          <Stack gap="none" fill>
            {right}
          </Stack>
        </Inline>
      </Compact>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: space.lg, paddingVertical: space.sm },
});
