import { renderAsync, screen } from '@testing-library/react-native';
import { placeTrail } from '@/domain/trail/point';
import { extendSketch } from '@/domain/trail/sketch';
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

it('draws each kind of line its own way', async () => {
  await renderAsync(<StreetMap car={car} sketch={sketch} walker={null} />);

  const lines = screen.getAllByTestId('line');
  expect(lines.map(({ props }) => [props.strokeColor, props.lineDashPattern])).toEqual([
    [LIGHT.estimatedTrail, undefined],
    [LIGHT.trail, undefined],
    [LIGHT.trail, [1, 10]],
  ]);
});

it("starts the trail at the car's pin", async () => {
  await renderAsync(<StreetMap car={car} sketch={sketch} walker={null} />);

  const [start] = screen.getAllByTestId('line')[0].props.coordinates;
  expect(screen.getAllByTestId('marker').at(-1)).toHaveProp('coordinate', {
    latitude: expect.closeTo(start.latitude, 8),
    longitude: expect.closeTo(start.longitude, 8),
  });
});
