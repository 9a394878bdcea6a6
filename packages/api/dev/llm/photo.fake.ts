export function createFakePhotoOutput(): object {
  return {};
}
