const LOOP_LINE_PATTERN = /^(JR山手線|大阪環状線|名古屋市営地下鉄名城線)$/;
/** A train service whose stops are not listed in track order. */
const EXCLUDED_LINE_NAME = 'JR成田エクスプレス';
const BRANCH_DISTANCE_RATIO = 0.8;
const MAX_DETOUR_RATIO = 1.3;
const CURVE_STEP_COUNT = 8;
/** The length of a degree of longitude relative to one of latitude, in central Japan. */
const LONGITUDE_SCALE = 0.81;

function getDistance({ location: from }, { location: to }) {
  return Math.hypot((to.lng - from.lng) * LONGITUDE_SCALE, to.lat - from.lat);
}

/**
 * A line lists its branches consecutively. A step is taken as a jump between branches when another station lies
 * between `from` and `to`.
 */
function isBranchChange(from, to, stations) {
  const limit = getDistance(from, to) * BRANCH_DISTANCE_RATIO;
  return stations.some((station) => getDistance(from, station) < limit && getDistance(station, to) < limit);
}

function listSegments({ name, stations }) {
  const stops = LOOP_LINE_PATTERN.test(name.ja) ? [...stations, stations[0]] : stations;
  const segments = stops
    .slice(1)
    .map((to, index) => (isBranchChange(stops[index], to, stations) ? null : { from: stops[index], to }));
  return segments.flatMap((segment, index) =>
    segment
      ? {
          ...segment,
          previous: segments[index - 1]?.from ?? segment.from,
          next: segments[index + 1]?.to ?? segment.to,
          length: getDistance(segment.from, segment.to),
        }
      : [],
  );
}

function hasPath(edgesByStationId, fromId, toId, maxLength) {
  const lengths = new Map([[fromId, 0]]);
  const queue = [fromId];
  for (const stationId of queue) {
    for (const edge of edgesByStationId.get(stationId) ?? []) {
      const length = lengths.get(stationId) + edge.length;
      if (length >= (lengths.get(edge.toId) ?? maxLength)) continue;
      lengths.set(edge.toId, length);
      queue.push(edge.toId);
    }
  }
  return lengths.has(toId);
}

/** Drops a segment that shorter ones already cover, such as a rapid service's step between distant stops. */
function removeRedundantSegments(segments) {
  const edgesByStationId = new Map();
  const addEdge = (fromId, toId, length) =>
    edgesByStationId.set(fromId, [...(edgesByStationId.get(fromId) ?? []), { toId, length }]);
  return segments
    .toSorted((left, right) => left.length - right.length)
    .filter(({ from, to, length }) => {
      if (hasPath(edgesByStationId, from.gid, to.gid, length * MAX_DETOUR_RATIO)) return false;
      addEdge(from.gid, to.gid, length);
      addEdge(to.gid, from.gid, length);
      return true;
    });
}

/** A cubic Bézier curve whose tangent at each station is parallel to the line between that station's neighbours. */
function interpolateCurve({ previous, from, to, next, length }) {
  return Array.from({ length: CURVE_STEP_COUNT + 1 }, (_, stepIndex) =>
    ['lng', 'lat'].map((axis) => {
      const getOffset = (before, after) =>
        ((after.location[axis] - before.location[axis]) * length) /
        (3 * Math.max(getDistance(before, after), length));
      const [start, end] = [from.location[axis], to.location[axis]];
      const t = stepIndex / CURVE_STEP_COUNT;
      return (
        (1 - t) ** 3 * start +
        3 * (1 - t) ** 2 * t * (start + getOffset(previous, to)) +
        3 * (1 - t) * t ** 2 * (end - getOffset(from, next)) +
        t ** 3 * end
      );
    }),
  );
}

/** The source has no track geometry, so a railway is drawn as curves through its stations. */
export function createRailwayCurves(lines) {
  const segments = lines.filter((line) => line.name.ja !== EXCLUDED_LINE_NAME).flatMap(listSegments);
  return removeRedundantSegments(segments.filter((segment) => segment.length > 0)).map(interpolateCurve);
}
