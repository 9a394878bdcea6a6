import { Asset } from 'expo-asset';
import { Directory, File, Paths } from 'expo-file-system';
import { MAP_FONT } from '@/utils/halls/map/base-style';
import archiveAssetId from '../../assets/map/basemap.pmtiles';
import iterationMarkAssetId from '../../assets/map/iteration-mark-glyphs.pbf';
import latinGlyphsAssetId from '../../assets/map/latin-glyphs.pbf';

const GLYPH_ASSET_IDS_BY_RANGE = { '0-255': latinGlyphsAssetId, '12288-12543': iterationMarkAssetId };

export type MapAssets = { archiveUrl: string; glyphsUrl: string };

/** Returns the URI of a file copy of the asset, because MapLibre cannot read byte ranges of an Android asset. */
async function getLocalUri(assetId: number): Promise<string> {
  const asset = await Asset.fromModule(assetId).downloadAsync();
  return asset.localUri ?? asset.uri;
}

/** Copies the glyphs to paths that fit MapLibre's URL template. */
export async function loadMapAssets(): Promise<MapAssets> {
  const fontDirectory = new Directory(Paths.cache, 'map-glyphs', MAP_FONT);
  fontDirectory.create({ intermediates: true, idempotent: true });
  for (const [range, assetId] of Object.entries(GLYPH_ASSET_IDS_BY_RANGE)) {
    const source = new File(await getLocalUri(assetId));
    const destination = new File(fontDirectory, `${range}.pbf`);
    if (destination.size !== source.size) source.copySync(destination, { overwrite: true });
  }
  return {
    archiveUrl: await getLocalUri(archiveAssetId),
    glyphsUrl: `${fontDirectory.parentDirectory.uri}{fontstack}/{range}.pbf`,
  };
}
