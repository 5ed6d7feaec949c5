import { SECOND_MS } from '@/domain/time';
import { stopAll } from '@/services/watch';
import type { Routine } from '../routine';
import { selectIsSensing, selectMayUseLocation, selectMayUseMotion } from './selectors';

const SAVE_PROGRESS_EVERY_MS = 10 * SECOND_MS;

export const trackingRoutines: Routine[] = [
  {
    when: selectIsSensing,
    run({ clock, sensors, tracker }) {
      tracker.resume();
      return stopAll([
        clock.every(SECOND_MS, () => tracker.tick()),
        clock.every(SAVE_PROGRESS_EVERY_MS, () => tracker.saveProgress()),
        sensors.watchMotion((motion) => tracker.takeMotion(motion)),
        () => tracker.pause(),
      ]);
    },
  },
  {
    when: selectMayUseLocation,
    again: (state) => [state.device.access.location],
    run: ({ location, tracker }) =>
      stopAll([
        location.watchFixes((fix) => tracker.takeFix(fix)),
        location.watchDeclination((degrees) => tracker.takeDeclination(degrees)),
      ]),
  },
  {
    when: (state) => selectMayUseMotion(state) && state.device.hardware.pedometer,
    run: ({ sensors, tracker }) => sensors.watchSteps((count) => tracker.takeSteps(count)),
  },
  {
    when: (state) => selectMayUseMotion(state) && state.device.hardware.barometer,
    run: ({ sensors, tracker }) => sensors.watchPressure((hpa) => tracker.takePressure(hpa)),
  },
];
