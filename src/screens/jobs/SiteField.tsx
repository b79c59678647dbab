import { readEarlierSites, type JobToEdit } from '../../core/jobs/job-form';
import { fold } from '../../core/search/words';
import type { Form } from '../../hooks/useFormValues';
import { useRead } from '../../hooks/useRead';
import { Chip } from '../../ui/Choice';
import { Field } from '../../ui/Field';
import { Inline, Stack } from '../../ui/layout';
import { useField } from '../shared/form/fields';

const MAX_SUGGESTIONS = 3;

/** Suggests the customer's earlier sites, narrowed by what has been typed. */
export function SiteField({ form, customerId }: { form: Form<JobToEdit>; customerId: string }) {
  const [field, ref] = useField(form, 'siteAddress');
  const typed = field.value ?? '';
  const suggestions = (useRead(readEarlierSites, customerId) ?? [])
    .filter((site) => site !== typed && fold(site).includes(fold(typed.trim())))
    .slice(0, MAX_SUGGESTIONS);
  return (
    <Stack gap="none">
      <Field {...field} ref={ref} value={typed} label="Site address" kind="address" />
      <Inline wrap gap="xs">
        {suggestions.map((site) => (
          <Chip
            key={site}
            label={site.replace(/\s*\n\s*/g, ', ')}
            onPress={() => field.onChange(site)}
          />
        ))}
      </Inline>
    </Stack>
  );
}
