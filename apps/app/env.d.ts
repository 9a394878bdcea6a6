/// <reference types="expo/types" />
/// <reference types="nativewind/types" />

/** Metro resolves these to asset ids; see config/create-metro-config.js. */
declare module '*.pmtiles' {
  const assetId: number;
  export default assetId;
}
declare module '*.pbf' {
  const assetId: number;
  export default assetId;
}
