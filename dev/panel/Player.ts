import { SECOND_MS } from '@/domain/time';
import type { Views } from '@/services/Views';
import { Driver } from '../scenarios/Driver';
import type { ScenarioEvent } from '../scenarios/format';
import type { Stage } from '../scenarios/Stage';

const FRAME_MS = 50;

/** Plays the simulated driver's events as they fall due. With none left, the driver stands still. */
export class Player {
  readonly driver = new Driver();
  readonly stage: Stage;
  views: Views;
  /** How much faster than life the driver moves. */
  speed = 10;
  private queue: ScenarioEvent[] = [];
  private playedS = 0;
  private busyUntilS = 0;

  constructor(stage: Stage, views: Views) {
    this.stage = stage;
    this.views = views;
    this.driver.scatterM = 1;
  }

  get isBusy(): boolean {
    return this.playedS < this.busyUntilS;
  }

  /** Has the driver do this after whatever they are already doing. */
  direct(script: (driver: Driver) => void): void {
    script(this.driver);
    this.busyUntilS = this.driver.stands(1).seconds;
  }

  async run(): Promise<never> {
    for (;;) {
      await new Promise((resolve) => setTimeout(resolve, FRAME_MS));
      const frameS = ((this.isBusy ? this.speed : 1) * FRAME_MS) / SECOND_MS;
      // Hours with the phone put away hold no events, and are skipped.
      await this.playUntil(Math.max(this.playedS + frameS, this.queue[0]?.t ?? 0));
    }
  }

  private async playUntil(untilS: number): Promise<void> {
    while (this.driver.seconds < untilS) this.driver.stands(0.25);
    this.queue = this.queue.concat(this.driver.takeEvents());
    const due = this.queue.filter((event) => event.t <= untilS);
    this.queue = this.queue.slice(due.length);
    for (const event of due) {
      this.moveClockTo(event.t);
      await this.stage.play(event);
    }
    this.moveClockTo(untilS);
  }

  private moveClockTo(seconds: number): void {
    const { clock } = this.stage.phone;
    clock.advanceTo(clock.now() + Math.round((seconds - this.playedS) * SECOND_MS));
    this.playedS = seconds;
  }
}
