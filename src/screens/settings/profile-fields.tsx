import { useWatch } from 'react-hook-form';
import { TYPE_LABELS } from '../../core/billing/wording';
import { DOCUMENT_TYPES, type DocumentType } from '../../core/db/tables/billing';
import type { BusinessSettings } from '../../core/settings/business';
import { documentNumber } from '../../core/settings/numbering';
import { ACCENT_COLORS } from '../../core/settings/profile';
import type { Form } from '../../hooks/useFormValues';
import { optionsFrom } from '../../ui/Choice';
import { Inline, Stack } from '../../ui/layout';
import { FormChoice, FormNumber, FormText, useField } from '../shared/form/fields';
import { LogoField } from './LogoField';

/** Groups of fields that onboarding and Settings share. */

export interface ProfileFieldsProps {
  form: Form<BusinessSettings>;
}

export function NameFields({ form }: ProfileFieldsProps) {
  const [logo] = useField(form, 'logoPath');
  return (
    <>
      <FormText form={form} name="name" label="Business name" kind="name" />
      <FormText
        form={form}
        name="contactLines"
        label="Contact details"
        kind="paragraph"
        placeholder="Address, phone and email"
      />
      <LogoField {...logo} />
    </>
  );
}

export function RegistrationFields({ form }: ProfileFieldsProps) {
  return (
    <>
      <FormText form={form} name="taxId" label="Tax ID" kind="code" />
      <FormText
        form={form}
        name="taxIdLabel"
        label="Printed as"
        hint="Such as VAT number, ABN or EIN."
      />
      <FormText form={form} name="licence" label="Licence number" kind="code" />
    </>
  );
}

export function PaymentFields({ form }: ProfileFieldsProps) {
  return (
    <>
      <FormNumber
        form={form}
        name="paymentTermsDays"
        label="Payment terms"
        unit="whole"
        suffix="days"
      />
      <FormText
        form={form}
        name="paymentInstructions"
        label="How to pay"
        kind="paragraph"
        hint="Bank details or other instructions, printed on unpaid invoices."
      />
      <FormText
        form={form}
        name="paymentLink"
        label="Payment link"
        kind="url"
        hint="Shown as a QR code on unpaid invoices. Put {amount} and {number} where the link takes them."
      />
    </>
  );
}

const COLOR_OPTIONS = Object.entries(ACCENT_COLORS).map(([label, value]) => ({
  label,
  value,
  color: value,
}));

export function DocumentFields({ form }: ProfileFieldsProps) {
  return (
    <>
      <FormChoice
        form={form}
        name="paper"
        label="Paper"
        options={optionsFrom({ A4: 'A4', Letter: 'Letter' })}
      />
      <FormChoice form={form} name="accentColor" label="Colour" options={COLOR_OPTIONS} />
      <FormText
        form={form}
        name="quoteTitle"
        label="Quote title"
        kind="name"
        hint="Such as Quote or Estimate."
      />
      <FormNumber
        form={form}
        name="quoteValidDays"
        label="Quotes are valid for"
        unit="whole"
        suffix="days"
      />
      <FormText form={form} name="quoteTerms" label="Quote terms" kind="paragraph" />
      <FormText
        form={form}
        name="invoiceTitle"
        label="Invoice title"
        kind="name"
        hint="Such as Invoice or Tax Invoice."
      />
      <FormText form={form} name="invoiceTerms" label="Invoice terms" kind="paragraph" />
    </>
  );
}

export function NumberingFields({ form }: ProfileFieldsProps) {
  return DOCUMENT_TYPES.map((type) => <Series key={type} form={form} type={type} />);
}

function Series({ form, type }: ProfileFieldsProps & { type: DocumentType }) {
  const { prefix, next } = useWatch({ control: form.control, name: `numbering.${type}` });
  const label = TYPE_LABELS[type];
  return (
    <Inline gap="md" align="flex-start">
      <Stack fill>
        <FormText
          form={form}
          name={`numbering.${type}.prefix`}
          label={`${label} prefix`}
          kind="code"
        />
      </Stack>
      <Stack fill>
        <FormNumber
          form={form}
          name={`numbering.${type}.next`}
          label={`Next ${label.toLowerCase()}`}
          unit="whole"
          hint={next > 0 ? documentNumber(prefix.trim(), next) : undefined}
        />
      </Stack>
    </Inline>
  );
}
