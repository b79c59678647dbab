import type { Pickers } from '../../src/core/base/services/pickers';
import { pickers as phonePickers } from '../../src/phone/pickers';

export const pickers: Pickers = { ...phonePickers };
