import { MAX_HALL_NAME_LENGTH, parseTime, type Prefecture } from '@rokuscope/shared';
import { z } from 'zod';
import { isDuplicateEntry } from '../halls/hall-matcher.ts';
import { SpatialIndex } from '../halls/spatial-index.ts';
import { createTextSchema } from '../http/common.schemas.ts';
import { latitudeCellSchema, longitudeCellSchema, parsePrefecture } from './cell.schemas.ts';
import type { ImportFile } from './import-file.ts';
import type { ImportedHall } from './merge-halls.ts';

const DAILY_HOURS_PATTERN = /^(?:Mo-Su(?:,PH)? )?([0-2]?\d:[0-5]\d)-([0-2]?\d:[0-5]\d)$/;
const LOCALITY_TAGS = ['addr:county', 'addr:city', 'addr:suburb', 'addr:quarter', 'addr:neighbourhood'];

const elementSchema = z.looseObject({
  type: z.string(),
  id: z.number(),
  center: z.unknown().optional(),
  tags: z.record(z.string(), z.string().normalize('NFKC').trim()).default({}),
});
const exportSchema = z.object({ remark: z.string().optional(), elements: z.array(elementSchema) });
const positionSchema = z.object({
  lat: z.coerce.string().pipe(latitudeCellSchema),
  lon: z.coerce.string().pipe(longitudeCellSchema),
});
const nameSchema = z.object({ name: createTextSchema(1, MAX_HALL_NAME_LENGTH) });

type OsmElement = z.output<typeof elementSchema>;

function validateValue<Value>(schema: z.ZodType<Value>, value: unknown, location: string): Value {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const [{ path, message }] = result.error.issues;
  throw new Error(`${location}, field ${path.join('.') || '(root)'}: ${message}`);
}

function parseElements(file: ImportFile): OsmElement[] {
  let json: unknown;
  try {
    json = JSON.parse(file.text);
  } catch (error) {
    throw new Error(`${file.name}: invalid JSON (${(error as Error).message})`);
  }
  const { remark, elements } = validateValue(exportSchema, json, file.name);
  // Overpass reports a timeout in `remark` and still returns the elements found so far.
  if (remark?.includes('error')) throw new Error(`${file.name}: the export is incomplete (${remark})`);
  return elements;
}

function getName({ tags }: OsmElement): string | undefined {
  return tags['name:ja'] || tags.name;
}

function convertElement(
  file: ImportFile,
  element: OsmElement,
  areaPrefecture: Prefecture | undefined,
): ImportedHall {
  const { tags } = element;
  const location = `${file.name}, ${element.type} ${element.id}`;
  const { lat, lon } = validateValue(positionSchema, element.center ?? element, location);
  const prefecture = areaPrefecture ?? parsePrefecture(tags['addr:province']);
  if (!prefecture)
    throw new Error(`${location}, field addr:province: no prefecture; export with the query in docs/data.md`);

  const branch = tags.branch && !getName(element)?.includes(tags.branch) ? tags.branch : '';
  const streetNumber = [tags['addr:block_number'], tags['addr:housenumber']].filter(Boolean).join('-');
  const [, openTime = '', closeTime = ''] = DAILY_HOURS_PATTERN.exec(tags.opening_hours ?? '') ?? [];
  return {
    ...validateValue(nameSchema, { name: `${getName(element)} ${branch}` }, location),
    prefecture,
    address: [prefecture, ...LOCALITY_TAGS.map((tag) => tags[tag]), streetNumber].join(''),
    lat,
    lng: lon,
    openTime: parseTime(openTime) ?? null,
    closeTime: parseTime(closeTime) ?? null,
    slotCount: null,
    pachinkoCount: null,
    isLocationApproximate: false,
    isUnconfirmed: false,
    source: 'osm',
  };
}

/** Reads an export in which each prefecture's `area` element precedes that prefecture's halls. */
export function parseOverpassJson(file: ImportFile): { halls: ImportedHall[]; warnings: string[] } {
  const halls: ImportedHall[] = [];
  const previousHalls = new SpatialIndex<ImportedHall>();
  let areaPrefecture: Prefecture | undefined;
  let skippedCount = 0;

  for (const element of parseElements(file)) {
    if (element.type === 'area') {
      areaPrefecture = parsePrefecture(getName(element));
    } else if (!getName(element) || !element.tags.gambling?.includes('pachinko')) {
      skippedCount += 1;
    } else {
      const hall = convertElement(file, element, areaPrefecture);
      // A hall is often mapped twice, as a node and as a building.
      if (previousHalls.findMatches(hall, isDuplicateEntry).length > 0) continue;
      previousHalls.add(hall);
      halls.push(hall);
    }
  }
  const warning = `${file.name}: skipped ${skippedCount} elements without a name or without gambling=pachinko`;
  return { halls, warnings: skippedCount > 0 ? [warning] : [] };
}
