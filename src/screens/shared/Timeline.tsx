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
import { Empty } from '../../ui/Empty';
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

function subjectOf({ paymentId, documentId, jobId }: Activity): string | null {
  if (paymentId) return `/payment/${paymentId}`;
  if (documentId) return `/document/${documentId}`;
  return jobId && `/job/${jobId}`;
}

export function Timeline({ owner }: { owner: ContactOwner }) {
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
        const subject = subjectOf(activity);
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
