import { isDamagedDatabase, isDiskFull } from '../base/faults';
import type { ErrorReport } from '../base/services/monitor';

const TYPE = /^[A-Za-z]{0,40}(Error|Exception)$/;
const CODE = /^(ERR_|SQLITE_|E)[A-Z0-9_]{1,60}$/;
const FRAME = /^ {4}at .*(:\d+:\d+\)?|\(native\))$/;

function codeOf(error: Error): string | null {
  if (isDiskFull(error)) return 'ERR_DISK_FULL';
  if (isDamagedDatabase(error)) return 'ERR_DAMAGED_DATABASE';
  const code = 'code' in error ? error.code : null;
  return typeof code === 'string' && CODE.test(code) ? code : null;
}

/** All that may leave the phone about an error. */
export function describeError(error: unknown): ErrorReport {
  if (!(error instanceof Error)) return { type: 'NonError', code: null, stack: '' };
  // A stack starts with the message, and a line of the message can look like a frame.
  const lines = (error.stack ?? '').replace(error.message, '').split('\n');
  return {
    type: TYPE.test(error.name) ? error.name : 'Error',
    code: codeOf(error),
    stack: lines.filter((line) => FRAME.test(line)).join('\n'),
  };
}
