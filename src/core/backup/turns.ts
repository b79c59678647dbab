import { takingTurns } from '../base/turns';

/** Clean-up must not remove a file that a restore is counting on, so such work takes turns. */
export const inTurn = takingTurns();
