import { object } from 'yup';
import type { Timestamp } from './calendar';
import { requiredText, validate } from './validation';

/** Strokes are scaled to this box, whatever the size of the screen they were drawn on. */
export const SIGNATURE_BOX = { width: 600, height: 300 };

export interface Signature {
  signer: string;
  /** SVG path data: moves, lines and curves. */
  strokes: string;
  signedAt: Timestamp;
}

export type SignatureInput = Omit<Signature, 'signedAt'>;

const signatureSchema = object({
  signer: requiredText('Enter the name of the person signing.'),
  strokes: requiredText('Sign in the box first.', 200_000).matches(
    /^[MLQ\d .,-]+$/,
    'Sign in the box first.',
  ),
});

export function signedAt(now: Timestamp, input: SignatureInput): Signature {
  return { ...validate(signatureSchema, input), signedAt: now };
}
