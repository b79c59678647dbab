import type { FieldPath, FieldValues } from 'react-hook-form';
import { readEarlierSites } from '../../core/jobs/job-form';
import { fold } from '../../core/search/words';
import type { Form } from '../../hooks/useFormValues';
import { useRead } from '../../hooks/useRead';
import { Chip } from '../../ui/Choice';
import { Field } from '../../ui/Field';
import { Inline, Stack } from '../../ui/layout';
import { useField } from '../shared/form/fields';

const MAX_SUGGESTIONS = 3;

interface SiteFieldProps<Values extends FieldValues> {
  form: Form<Values>;
  customerId: string | null;
}

/** Suggests the customer's earlier sites, narrowed by what has been typed. */
export function SiteField<Values extends { siteAddress: string | null }>({
  form,
  customerId,
}: SiteFieldProps<Values>) {
  const [field, ref] = useField(form, 'siteAddress' as FieldPath<Values>);
  const typed: string = field.value ?? '';
  const suggestions = (useRead(readEarlierSites, customerId ?? '') ?? [])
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
