import { advance, ORIGIN, turnDeg, type Offset } from '@/domain/geometry';
import { placeAt } from '@/domain/place';
import { TOWN_CENTRE } from '../standIns/town';
import type { ScenarioEvent } from './format';
import { motionOf, pressureOn } from './readings';

type Untimed<Event> = Event extends unknown ? Omit<Event, 't'> : never;

/** What the driver is doing for a stretch of time. Each is spread evenly over it. */
type Doing = {
  seconds: number;
  metres?: number;
  levels?: number;
  turnDeg?: number;
  onFoot?: boolean;
};

export const [NORTH, EAST, SOUTH, WEST] = [0, 90, 180, 270];

const TICKS_PER_S = 20;
const TICKS_PER_STEP_BATCH = 2.5 * TICKS_PER_S;
const STRIDE_M = 0.75;
const WALKING_MPS = 1.5;
const TURNING_DEG_PER_S = 180;
const LIFT_S_PER_LEVEL = 4;

/** A simulated driver. It writes down, as scenario events, what their phone would have reported. */
export class Driver {
  position: Offset = ORIGIN;
  level = 0;
  hasSignal = true;
  accuracyM = 5;
  /** How far fixes wander from the truth. */
  scatterM = 0;
  private headingDeg = NORTH;
  private ticks = 0;
  private unreportedM = 0;
  private events: ScenarioEvent[] = [];

  get seconds(): number {
    return this.ticks / TICKS_PER_S;
  }

  /** The events since this was last called. */
  takeEvents(): ScenarioEvent[] {
    return this.events.splice(0);
  }

  does(event: Untimed<ScenarioEvent>): this {
    this.events.push({ t: this.seconds, ...event });
    return this;
  }

  losesSignal(): this {
    this.hasSignal = false;
    return this;
  }

  getsSignal(): this {
    this.hasSignal = true;
    return this;
  }

  stands(seconds: number): this {
    return this.spend({ seconds });
  }

  putsPhoneAway(seconds: number): this {
    this.does({ type: 'background' });
    this.ticks += seconds * TICKS_PER_S;
    return this.does({ type: 'foreground' });
  }

  faces(bearingDeg: number): this {
    const byDeg = turnDeg(this.headingDeg, bearingDeg);
    return this.spend({ seconds: Math.abs(byDeg) / TURNING_DEG_PER_S, turnDeg: byDeg });
  }

  walks(bearingDeg: number, metres: number): this {
    return this.faces(bearingDeg).spend({ seconds: metres / WALKING_MPS, metres, onFoot: true });
  }

  drives(bearingDeg: number, metres: number, { levels = 0, speedMps = 4 } = {}): this {
    return this.faces(bearingDeg).spend({ seconds: metres / speedMps, metres, levels });
  }

  /** Waits for the lift first. */
  takesLift(levels: number): this {
    return this.stands(3).spend({ seconds: Math.abs(levels) * LIFT_S_PER_LEVEL, levels });
  }

  private spend({ seconds, metres = 0, levels = 0, turnDeg = 0, onFoot = false }: Doing): this {
    const ticks = Math.round(seconds * TICKS_PER_S);
    for (let tick = 0; tick < ticks; tick++) {
      this.ticks += 1;
      this.headingDeg += turnDeg / ticks;
      this.position = advance(this.position, this.headingDeg, metres / ticks);
      this.level += levels / ticks;
      if (onFoot) this.unreportedM += metres / ticks;

      const turnDegPerS = (turnDeg / ticks) * TICKS_PER_S;
      const joltMps2 = onFoot ? 2 * Math.sin(4 * Math.PI * this.seconds) : 0;
      this.does({
        type: 'motion',
        ...motionOf({ headingDeg: this.headingDeg, turnDegPerS, joltMps2 }),
      });
      if (this.ticks % TICKS_PER_STEP_BATCH === 0) this.reportSteps();
      if (this.ticks % TICKS_PER_S === 0) this.reportPlace(metres / seconds);
    }
    return this;
  }

  private reportSteps(): void {
    const count = Math.round(this.unreportedM / STRIDE_M);
    if (count <= 0) return;
    this.unreportedM -= count * STRIDE_M;
    this.does({ type: 'steps', count });
  }

  private reportPlace(speedMps: number): void {
    this.does({ type: 'pressure', hpa: pressureOn(this.level) + 0.02 * Math.sin(this.seconds) });
    if (!this.hasSignal) return;
    const seen = advance(
      this.position,
      20 * this.seconds,
      this.scatterM * Math.sin(this.seconds / 7),
    );
    this.does({ type: 'fix', ...placeAt(seen, TOWN_CENTRE), accuracyM: this.accuracyM, speedMps });
  }
}
