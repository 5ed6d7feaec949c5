import { cancelMeter, windMeter } from '@/store/meter/wind';
import { setLevelByHand } from '@/store/parking/details';
import { endParking, saveSpot, undoSave } from '@/store/parking/save';
import { startRuntime, type Runtime } from '@/store/runtime';
import { changeSettings } from '@/store/settings/change';
import { destinationChanged } from '@/store/shell/slice';
import { startFinding, stopFinding } from '@/store/tracking/finding';
import type { StandInPhone } from '../standIns/phone';
import type { ScenarioEvent } from './format';

/** The app running on a stand-in phone, ready to have a scenario's events played to it. */
export class Stage {
  runtime: Runtime;
  launches = 1;
  readonly phone: StandInPhone;
  private readonly hasScreens: boolean;

  constructor(phone: StandInPhone, { hasScreens }: { hasScreens: boolean }) {
    this.phone = phone;
    this.hasScreens = hasScreens;
    this.runtime = startRuntime(phone);
  }

  relaunch(): void {
    this.runtime.stop();
    this.phone.foreground.set(true);
    this.runtime = startRuntime(this.phone);
    this.launches += 1;
  }

  /** Applies the event now. Moving the clock to its time is up to the caller. */
  async play(event: ScenarioEvent): Promise<unknown> {
    const { clock, foreground, location, sensors } = this.phone;
    const { dispatch, getState } = this.runtime.store;
    const { spot } = getState().parking;
    const { timer } = getState().meter;

    switch (event.type) {
      case 'fix': {
        const { lat, lon, accuracyM, speedMps } = event;
        if (accuracyM === null) return;
        return location.fixes.emit({ lat, lon, accuracyM, speedMps, atMs: clock.now() });
      }
      case 'pressure':
        return sensors.pressure.emit(event.hpa);
      case 'steps':
        return sensors.steps.emit(event.count);
      case 'motion':
        return sensors.motion.emit(event);
      case 'declination':
        return location.declination.set(event.deg);
      case 'background':
      case 'foreground':
        return foreground.set(event.type === 'foreground');
      case 'relaunch':
        return this.relaunch();
      case 'save':
        // Every way of saving opens the app.
        foreground.set(true);
        return dispatch(saveSpot(spot?.id));
      case 'undo':
        return dispatch(undoSave());
      case 'end':
        return dispatch(endParking());
      case 'find':
        return this.hasScreens ? dispatch(destinationChanged('Find')) : dispatch(startFinding());
      case 'leaveFind':
        return this.hasScreens ? dispatch(destinationChanged('Park')) : dispatch(stopFinding());
      case 'meter':
        await dispatch(cancelMeter());
        return dispatch(windMeter({ minutes: event.durationMin }, event.leadMin));
      case 'extend':
        return timer && dispatch(windMeter({ minutes: event.minutes }, timer.leadMin));
      case 'cancelMeter':
        return dispatch(cancelMeter());
      case 'setLevel':
        return spot && dispatch(setLevelByHand(spot.id, event.level));
      case 'setHeight':
        return dispatch(changeSettings({ heightCm: event.cm }));
      case 'report':
        // The tracker looks at the clock once a second, and a report may fall in between.
        return foreground.value && this.runtime.toolkit.tracker.tick();
    }
  }
}
