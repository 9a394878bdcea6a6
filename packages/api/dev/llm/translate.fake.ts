export function createFakeTranslateOutput(): object {
  return {};
}
