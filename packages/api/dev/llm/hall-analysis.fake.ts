export function createFakeHallAnalysisOutput(): object {
  return {};
}
