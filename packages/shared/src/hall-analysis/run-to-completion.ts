/** Runs the generator `steps` synchronously to its end and returns its result. */
export function runToCompletion<Result>(steps: Generator<void, Result>): Result {
  let step = steps.next();
  while (!step.done) step = steps.next();
  return step.value;
}
