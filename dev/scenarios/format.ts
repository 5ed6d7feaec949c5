import { LONGEST_MIN } from '@/domain/meter/timer';
import { HIGHEST_LEVEL, LOWEST_LEVEL } from '@/domain/position/level';
import { SHORTEST_CM, TALLEST_CM } from '@/domain/typing/height';
import { z } from 'zod';

const LONGEST_SCENARIO_S = 366 * 24 * 3600;

const t = z.number().min(0).max(LONGEST_SCENARIO_S);
const vector = z.tuple([z.number(), z.number(), z.number()]);
const minutes = z.int().positive();

/** Sensor values are any numbers, since coping with impossible ones is the app's job. */
const event = z.discriminatedUnion('type', [
  z.object({
    t,
    type: z.literal('fix'),
    lat: z.number(),
    lon: z.number(),
    accuracyM: z.number().nullable(),
    speedMps: z.number().nullable().default(null),
  }),
  z.object({ t, type: z.literal('pressure'), hpa: z.number() }),
  z.object({ t, type: z.literal('steps'), count: z.number() }),
  z.object({
    t,
    type: z.literal('motion'),
    accel: vector,
    gyro: vector.nullable().default(null),
    mag: vector,
  }),
  z.object({ t, type: z.literal('declination'), deg: z.number() }),
  z.object({
    t,
    type: z.literal('meter'),
    durationMin: minutes.max(LONGEST_MIN),
    leadMin: minutes,
  }),
  z.object({ t, type: z.literal('extend'), minutes }),
  z.object({
    t,
    type: z.literal('setLevel'),
    level: z.int().min(LOWEST_LEVEL).max(HIGHEST_LEVEL).nullable(),
  }),
  z.object({
    t,
    type: z.literal('setHeight'),
    cm: z.number().min(SHORTEST_CM).max(TALLEST_CM).nullable(),
  }),
  z.object({
    t,
    type: z.enum([
      'save',
      'undo',
      'end',
      'find',
      'leaveFind',
      'background',
      'foreground',
      'relaunch',
      'cancelMeter',
      'report',
    ]),
  }),
]);

const scenario = z.object({ name: z.string().optional(), events: z.array(event) });

export type ScenarioEvent = z.infer<typeof event>;

/** Throws an error that names the event at fault, counting from 1. */
export function parseScenario(json: string): ScenarioEvent[] {
  const result = scenario.safeParse(JSON.parse(json));
  if (!result.success) throw new Error(describe(result.error.issues[0]!));

  const { events } = result.data;
  const early = events.findIndex((one, index) => one.t < (events[index - 1]?.t ?? 0));
  if (early >= 0) throw new Error(`event ${early + 1}, t: earlier than the event before it`);
  return events;
}

function describe({ path, message }: z.core.$ZodIssue): string {
  const [, index, ...field] = path;
  const where = typeof index === 'number' ? [`event ${index + 1}`, ...field] : path;
  return `${where.join(', ') || 'scenario'}: ${message}`;
}
