import type { FieldPath } from 'react-hook-form';
import type { PaymentInput } from '../../core/billing/payments';
import { methodLabels } from '../../core/billing/wording';
import { useBusiness } from '../../hooks/app';
import type { Form } from '../../hooks/useFormValues';
import { optionsFrom } from '../../ui/Choice';
import { FormChoice, FormDate, FormText } from '../shared/form/fields';

type Paid = Pick<PaymentInput, 'method' | 'date' | 'reference'>;

/** How and when a payment came, on one invoice or several. */
export function PaidFields<Values extends Paid>({ form }: { form: Form<Values> }) {
  const { today, format } = useBusiness();
  const bind = (name: keyof Paid) => ({ form, name: name as FieldPath<Values> });
  return (
    <>
      <FormChoice {...bind('method')} label="Method" options={optionsFrom(methodLabels(format))} />
      <FormDate {...bind('date')} label="Date" max={today} />
      <FormText {...bind('reference')} label="Reference" />
    </>
  );
}
