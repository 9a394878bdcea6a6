export function createFakeExplainOutput(): object {
  return {};
}
