import { useRouter } from 'expo-router';
import Banknote from 'lucide-react-native/icons/banknote';
import Bell from 'lucide-react-native/icons/bell';
import Clock from 'lucide-react-native/icons/clock';
import FileText from 'lucide-react-native/icons/file-text';
import Milestone from 'lucide-react-native/icons/milestone';
import Phone from 'lucide-react-native/icons/phone';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ContactOwner } from '../../core/timeline/owner';
import { listTimeline, type Activity } from '../../core/timeline/timeline';
import { useFormat } from '../../hooks/app';
import { usePages } from '../../hooks/useRead';
import { Button } from '../../ui/Button';
import { Empty } from '../../ui/Empty';
import { Inline, Stack } from '../../ui/layout';
import { InlineList } from '../../ui/List';
import { Row } from '../../ui/Row';

const ICONS = {
  note: StickyNote,
  stage_change: Milestone,
  call: Phone,
  doc_issued: FileText,
  payment: Banknote,
  job_status: Wrench,
  follow_up: Bell,
};

function subjectOf(activity: Activity, owner: ContactOwner): string | null {
  const { id, type, paymentId, documentId, followUpId, jobId, leadId } = activity;
  if (type === 'note' || type === 'call') return `/note/edit?id=${id}`;
  if (paymentId) return `/payment/${paymentId}`;
  if (documentId) return `/document/${documentId}`;
  if (followUpId) return `/follow-up/edit?id=${followUpId}`;
  if (jobId) return `/job/${jobId}`;
  return leadId && 'customerId' in owner ? `/lead/${leadId}` : null;
}

export function Timeline({ owner }: { owner: ContactOwner }) {
  const router = useRouter();
  const write = (type: 'note' | 'call') =>
    router.push({ pathname: '/note/edit', params: { ...owner, type } });
  return (
    <Stack gap="sm">
      <Inline>
        <Button fill icon={StickyNote} label="Add note" onPress={() => write('note')} />
        <Button fill icon={Phone} label="Log call" onPress={() => write('call')} />
      </Inline>
      <Entries owner={owner} />
    </Stack>
  );
}

function Entries({ owner }: { owner: ContactOwner }) {
  const router = useRouter();
  const format = useFormat();
  return (
    <InlineList
      pages={usePages(listTimeline, owner)}
      empty={
        <Empty
          icon={Clock}
          title="No history yet"
          hint="Jobs, documents and payments will show here as they happen."
        />
      }
      renderRow={(activity) => {
        const subject = subjectOf(activity, owner);
        return (
          <Row
            icon={ICONS[activity.type]}
            title={activity.summary}
            detail={[
              activity.amountCents !== null && format.money(activity.amountCents),
              format.moment(activity.at),
            ]}
            onPress={subject ? () => router.push(subject) : undefined}
          />
        );
      }}
    />
  );
}
