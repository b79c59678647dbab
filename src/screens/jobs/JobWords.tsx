import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactNode } from 'react';
import type { JobSummary } from '../../core/jobs/job-list';
import { Icon } from '../../ui/Icon';
import { Inline, Stack } from '../../ui/layout';
import { Text } from '../../ui/Text';

interface JobWordsProps {
  job: JobSummary;
  detail: string | null | undefined;
  badge: ReactNode;
}

/** What a job is and who it is for, in any row. */
export function JobWords({ job, detail, badge }: JobWordsProps) {
  return (
    <Stack gap="none">
      <Inline wrap spread gap="xs">
        <Text variant="strong" lines={3}>
          {job.title}
        </Text>
        {badge}
      </Inline>
      <Inline spread>
        <Text variant="caption" lines={2}>
          {[job.customerName, detail].filter(Boolean).join(' · ')}
        </Text>
        {job.repeats ? <Icon glyph={Repeat} ink="muted" size={16} /> : null}
      </Inline>
    </Stack>
  );
}
