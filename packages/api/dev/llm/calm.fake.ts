export function createFakeCalmOutput(): object {
  return {};
}
