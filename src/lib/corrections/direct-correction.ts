import type { CorrectionRead } from '@/api/generated';

/** True when a manager applied `correction` themselves, so that it never awaited a decision. */
export function isDirectCorrection(correction: CorrectionRead): boolean {
  return correction.authorId === correction.reviewerId;
}
