import {LEAD_STAGES, type LeadStage} from '../../../server/src/domain/leads';

export const COLUMN_WIDTH = 198;
export const COLUMN_GAP = 12;
const CONTENT_WIDTH = LEAD_STAGES.length * (COLUMN_WIDTH + COLUMN_GAP) - COLUMN_GAP;
const EDGE_WIDTH = 64;
const MAX_SCROLL_STEP = 18;

/** `contentX` is measured from the left edge of the first column. */
export function findStageAt(contentX: number): LeadStage | undefined {
  return LEAD_STAGES[Math.floor((contentX + COLUMN_GAP / 2) / (COLUMN_WIDTH + COLUMN_GAP))];
}

/** Counts the columns that start left of `contentX`. */
export function countColumnsBefore(contentX: number): number {
  return Math.ceil(contentX / (COLUMN_WIDTH + COLUMN_GAP));
}

/** Returns the scroll offset after one frame with the pointer at `pointerX` of the viewport. The speed grows toward the edge. */
export function calculateNextScrollX(scrollX: number, pointerX: number, viewportWidth: number): number {
  const edgeDistance = Math.min(pointerX, viewportWidth - pointerX);
  const step = MAX_SCROLL_STEP * Math.min(Math.max(1 - edgeDistance / EDGE_WIDTH, 0), 1);
  const nextScrollX = pointerX < viewportWidth / 2 ? scrollX - step : scrollX + step;
  return Math.max(0, Math.min(nextScrollX, CONTENT_WIDTH - viewportWidth));
}
