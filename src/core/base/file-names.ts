const MAX_LENGTH = 60;

/** Text made safe as one file name on any system, and inside a file URI. */
export function safeFileName(text: string): string {
  const plain = text.normalize('NFC').replace(/[^\p{L}\p{M}\p{N} ._()-]+/gu, '-');
  return (
    Array.from(plain)
      .slice(0, MAX_LENGTH)
      .join('')
      .replace(/^[ .-]+|[ .]+$/g, '') || 'document'
  );
}
