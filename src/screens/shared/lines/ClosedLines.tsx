import { memo } from 'react';
import type { Line } from '../../../core/db/tables/pricing';
import { areSameLines } from '../../../core/pricing/lines';
import { Ruled } from '../../../ui/Card';
import { LineRow } from './LineRow';

interface ClosedLinesProps {
  lines: Line[];
  /** The position of the first among all the lines. */
  first: number;
  onOpen: (index: number) => void;
}

// The form copies its values at every key, so lines are compared by what they hold.
const areSame = (a: ClosedLinesProps, b: ClosedLinesProps) =>
  a.first === b.first && a.onOpen === b.onOpen && areSameLines(a.lines, b.lines);

/** The run of lines above or below the open one. Typing does not redraw it. */
export const ClosedLines = memo(function ClosedLines({ lines, first, onOpen }: ClosedLinesProps) {
  return lines.map((line, index) => (
    <Ruled key={first + index} isFirst={index === 0}>
      <LineRow line={line} onPress={() => onOpen(first + index)} />
    </Ruled>
  ));
}, areSame);
