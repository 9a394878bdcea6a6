/** In percentage points of payout rate. A smaller term is not shown as a reason. */
const MIN_REASON_POINTS = 0.05;

/** Returns the key of the largest term, or undefined when no term reaches MIN_REASON_POINTS. */
export function findMainReason<Term extends string>(terms: Record<Term, number>): Term | undefined {
  return (Object.keys(terms) as Term[])
    .filter((term) => terms[term] >= MIN_REASON_POINTS)
    .sort((left, right) => terms[right] - terms[left])
    .at(0);
}
