import simplify from 'simplify-js';
import { metresBetween, type Offset } from '../geometry';
import type { MaybePlace } from '../place';
import type { TrailPoint } from './point';

export type Vertex = Offset & MaybePlace;

export type StrokeKind = 'recorded' | 'estimated' | 'gap';

/** A run of the trail that is drawn one way. It starts where the stroke before it ends. */
export type Stroke = { kind: StrokeKind; vertices: Vertex[] };

const MOST_VERTICES = 500;
/** Thinning leaves room, so that it is not needed again for a while. */
const THINNED_VERTICES = 350;
const FINEST_TOLERANCE_M = 0.5;

/** The trail as it is drawn, with more points added. It stays small however long the trail is. */
export function extendSketch(sketch: Stroke[], points: TrailPoint[]): Stroke[] {
  let strokes = sketch;
  for (let start = 0; start < points.length; start += MOST_VERTICES) {
    const added = points.slice(start, start + MOST_VERTICES);
    strokes = join(
      strokes,
      added.map((point) => ({ kind: kindOf(point), vertices: [point] })),
    );
    if (countVertices(strokes) > MOST_VERTICES) strokes = thin(strokes, finestToleranceM(strokes));
  }
  return strokes;
}

export function countVertices(strokes: Stroke[]): number {
  return strokes.reduce((count, stroke) => count + stroke.vertices.length, 0);
}

function kindOf(point: TrailPoint): StrokeKind {
  if (point.gapBefore) return 'gap';
  return point.source === 'gps' ? 'recorded' : 'estimated';
}

/** Continues the strokes through each addition's vertices, merging neighbours of one kind. */
function join(strokes: Stroke[], additions: Stroke[]): Stroke[] {
  // Finished strokes stay the same objects, so the map does not draw them again.
  const open = strokes.slice(-1).map(({ kind, vertices }) => ({ kind, vertices: [...vertices] }));
  const joined = [...strokes.slice(0, -1), ...open];
  for (const { kind, vertices } of additions) {
    const last = joined.at(-1);
    if (last?.kind === kind) last.vertices.push(...vertices);
    else joined.push({ kind, vertices: [...(last?.vertices.slice(-1) ?? []), ...vertices] });
  }
  return joined;
}

/** Detail much smaller than the segments that are left has already gone, so is not looked for. */
function finestToleranceM(strokes: Stroke[]): number {
  const vertices = strokes.flatMap((stroke) => stroke.vertices);
  const lengthM = vertices.reduce(
    (sum, to, index) => sum + metresBetween(vertices[index - 1] ?? to, to),
    0,
  );
  return Math.max(FINEST_TOLERANCE_M, lengthM / vertices.length / 2);
}

function thin(strokes: Stroke[], toleranceM: number): Stroke[] {
  const simpler = strokes.map((stroke) => simplifyStroke(stroke, toleranceM));
  const visible = simpler
    .slice(1)
    .filter((stroke) => stroke === simpler.at(-1) || reachesBeyond(stroke, toleranceM))
    .map(({ kind, vertices }) => ({ kind, vertices: vertices.slice(1) }));
  const thinned = join(simpler.slice(0, 1), visible);
  return countVertices(thinned) <= THINNED_VERTICES ? thinned : thin(thinned, 2 * toleranceM);
}

function simplifyStroke({ kind, vertices }: Stroke, toleranceM: number): Stroke {
  const points = vertices.map((vertex) => ({ x: vertex.eastM, y: vertex.northM, vertex }));
  // The library returns the very objects it keeps, though its types do not say so.
  const kept = simplify(points, toleranceM) as typeof points;
  return { kind, vertices: kept.map((point) => point.vertex) };
}

function reachesBeyond({ vertices: [start, ...rest] }: Stroke, distanceM: number): boolean {
  return start !== undefined && rest.some((vertex) => metresBetween(start, vertex) > distanceM);
}
