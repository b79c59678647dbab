import { LEAD_STAGES, type LeadStage } from '../../../core/db/tables/contacts';
import { space } from '../../../ui/theme';

export const COLUMN_WIDTH = 252;
export const COLUMN_GAP = space.sm;
export const BOARD_MARGIN = space.lg;

const PITCH = COLUMN_WIDTH + COLUMN_GAP;
const CONTENT_WIDTH = LEAD_STAGES.length * PITCH - COLUMN_GAP + 2 * BOARD_MARGIN;
const EDGE_WIDTH = 56;
/** Points a millisecond, at the very edge. */
const TOP_SPEED = 0.6;

const clamp = (value: number, min: number, max: number) => Math.max(min, Math.min(value, max));

/** The column at a distance from the start of the scrolled content. */
export function stageAt(x: number): LeadStage | undefined {
  const index = Math.floor((x - BOARD_MARGIN + COLUMN_GAP / 2) / PITCH);
  return LEAD_STAGES[clamp(index, 0, LEAD_STAGES.length - 1)];
}

/** The scroll offset that puts a column in the middle of the board. */
export function offsetOf(stage: LeadStage, width: number): number {
  const middle = BOARD_MARGIN + LEAD_STAGES.indexOf(stage) * PITCH + COLUMN_WIDTH / 2;
  return clamp(middle - width / 2, 0, CONTENT_WIDTH - width);
}

/** Where the board has scrolled to after a finger rests at `x`. The nearer an edge, the faster. */
export function edgeScroll(offset: number, x: number, width: number, milliseconds: number): number {
  const depth = (distance: number) => clamp(1 - distance / EDGE_WIDTH, 0, 1);
  const speed = TOP_SPEED * (depth(width - x) - depth(x));
  return clamp(offset + speed * milliseconds, 0, CONTENT_WIDTH - width);
}
