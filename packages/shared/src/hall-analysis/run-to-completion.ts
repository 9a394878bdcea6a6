/** Runs a computation that yields between its steps without pausing. */
export function runToCompletion<Result>(steps: Generator<void, Result>): Result {
  let step = steps.next();
  while (!step.done) step = steps.next();
  return step.value;
}
