/** In percentage points of payout rate. A smaller term is not worth naming. */
const MIN_REASON_POINTS = 0.05;

/** Returns the names of the terms that raise a score, the largest first. */
export function listReasons<Term extends string>(terms: Record<Term, number>): Term[] {
  return (Object.keys(terms) as Term[])
    .filter((term) => terms[term] >= MIN_REASON_POINTS)
    .sort((left, right) => terms[right] - terms[left]);
}
