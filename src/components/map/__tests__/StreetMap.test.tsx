import { renderAsync, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { placeTrail } from '@/domain/trail/point';
import { extendSketch } from '@/domain/trail/sketch';
import { createWording } from '@/i18n/wording';
import { LIGHT } from '@/theme/palette';
import { EAST, NORTH } from '../../../../dev/scenarios/Driver';
import { aSpot, aTrail } from '../../../../test/builders';
import StreetMap from '../StreetMap';

jest.mock('react-native-maps', () => {
  const { View } = jest.requireActual('react-native');
  return {
    __esModule: true,
    default: ({ children }) => children,
    Marker: (props) => <View testID="marker" {...props} />,
    Polyline: (props) => <View testID="line" {...props} />,
  };
});

const car = aSpot();
const trail = aTrail(
  [NORTH, 10, { source: 'dead_reckoning' }],
  [EAST, 10],
  [EAST, 2, { gapBefore: true }],
);
const sketch = extendSketch([], placeTrail(trail, car, null));

function showMap() {
  const { i18n } = createWording({ tag: 'en-GB' });
  return renderAsync(
    <I18nextProvider i18n={i18n}>
      <StreetMap car={car} sketch={sketch} walker={null} />
    </I18nextProvider>,
  );
}

it('draws each kind of line its own way', async () => {
  await showMap();

  const lines = screen.getAllByTestId('line');
  expect(lines.map(({ props }) => [props.strokeColor, props.lineDashPattern])).toEqual([
    [LIGHT.estimatedTrail, undefined],
    [LIGHT.trail, undefined],
    [LIGHT.trail, [1, 10]],
  ]);
});

it("starts the trail at the car's pin", async () => {
  await showMap();

  const [start] = screen.getAllByTestId('line')[0].props.coordinates;
  expect(screen.getAllByTestId('marker').at(-1)).toHaveProp('coordinate', {
    latitude: expect.closeTo(start.latitude, 8),
    longitude: expect.closeTo(start.longitude, 8),
  });
});
