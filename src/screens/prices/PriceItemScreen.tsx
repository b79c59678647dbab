import { useLocalSearchParams } from 'expo-router';
import {
  deletePriceItem,
  readPriceItemToEdit,
  savePriceItem,
  type PriceItemInput,
} from '../../core/pricing/price-list';
import { useForm } from '../../hooks/useForm';
import { useRead } from '../../hooks/useRead';
import { DeleteButton } from '../shared/DeleteButton';
import { FormNumber, FormText, FormToggle, useField } from '../shared/form/fields';
import { FormScreen } from '../shared/form/FormScreen';
import { RateField } from '../shared/lines/RateField';

export function PriceItemScreen() {
  const initial = useRead(readPriceItemToEdit, useLocalSearchParams<{ id?: string }>().id);
  return initial && <PriceItemForm initial={initial} />;
}

function PriceItemForm({ initial }: { initial: PriceItemInput }) {
  const { id } = initial;
  const form = useForm({ initial, save: (store, item) => store.write(savePriceItem, item) });
  const [rate] = useField(form, 'taxRateId');
  const remove = id && (
    <DeleteButton
      what="item"
      onDelete={(store) => store.write(deletePriceItem, id).then(form.liftGuard)}
    />
  );
  return (
    <FormScreen form={form} title={id ? 'Edit item' : 'New item'} actions={remove}>
      <FormText
        form={form}
        name="description"
        label="Description"
        kind="paragraph"
        autoFocus={!id}
      />
      <FormNumber form={form} name="unitCents" label="Unit price" unit="money" empty={0} />
      <RateField value={rate.value} onChange={rate.onChange} />
      {rate.value ? (
        <FormToggle form={form} name="pricesIncludeTax" label="This price includes tax" />
      ) : null}
    </FormScreen>
  );
}
