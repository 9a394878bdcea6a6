/** About two frames. */
const SLICE_DURATION_MS = 32;

/** Lets rendering and touches run before the caller continues. */
export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve));
}

/**
 * Runs `steps` to completion and yields to the event loop every SLICE_DURATION_MS, so that the UI stays responsive.
 * Resolves to undefined once `signal` is aborted.
 */
export async function runInSlices<Result>(
  steps: Generator<void, Result>,
  signal?: AbortSignal,
): Promise<Result | undefined> {
  let sliceStart = Date.now();
  while (!signal?.aborted) {
    const step = steps.next();
    if (step.done) return step.value;
    if (Date.now() - sliceStart < SLICE_DURATION_MS) continue;
    await yieldToEventLoop();
    sliceStart = Date.now();
  }
  return undefined;
}
