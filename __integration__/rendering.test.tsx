import { screen } from '@testing-library/react-native';
import { EAST } from '../dev/scenarios/Driver';
import { motionOf } from '../dev/scenarios/readings';
import { after, parked } from '../test/app';
import { startMeter } from '../test/steps';

/** A component that renders hands its texts new props, even when they say the same. */
async function textsRenderedBy(action) {
  const textProps = () =>
    screen.getAllByText(/./, { includeHiddenElements: true }).map((text) => text.props);
  const before = new Set(textProps());
  await action();
  return textProps()
    .filter((props) => !before.has(props))
    .map((props) => props.children);
}

it('renders the countdown alone on a tick', async () => {
  const app = await parked();
  await startMeter(app, 60);

  const texts = await textsRenderedBy(() => app.play((driver) => driver.stands(1)));

  expect(texts).toEqual(['59:59', 'Until 15:00']);
});

it('renders nothing on a motion sample', async () => {
  const app = await parked();
  await app.play((driver) => driver.walks(EAST, 60));
  await app.press('Find my car');
  const before = app.renders;

  await after(() => app.phone.sensors.motion.emit(motionOf({ headingDeg: 200 })));

  expect(app.renders).toBe(before);
});
