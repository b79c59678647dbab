import { useLocalSearchParams } from 'expo-router';
import { readDocument } from '../../core/billing/documents';
import { signQuote } from '../../core/billing/quotes';
import { useFormat } from '../../hooks/app';
import { useRead } from '../../hooks/useRead';
import { SignatureScreen } from '../shared/SignatureScreen';

export function SignQuoteScreen() {
  const { id, existingCustomerId } = useLocalSearchParams<{
    id: string;
    existingCustomerId?: string;
  }>();
  const { money } = useFormat();
  const quote = useRead(readDocument, id);
  if (!quote?.letterhead) return null;
  const { title, from, to } = quote.letterhead;
  return (
    <SignatureScreen
      title={`Sign ${quote.number}`}
      summary={`I accept ${title.toLowerCase()} ${quote.number} from ${from.name} for ${money(quote.totalCents)}.`}
      signer={to.name}
      submitLabel="Sign and accept"
      save={(store, signature) => store.write(signQuote, id, signature, existingCustomerId)}
    />
  );
}
