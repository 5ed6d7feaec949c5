import { screen } from '@testing-library/react-native';
import { View } from 'react-native';
import { EAST } from '../dev/scenarios/Driver';
import { after, openApp, parked } from '../test/app';

const StreetMap = (props) => <View testID="street-map" {...props} />;
const grid = () => screen.queryByLabelText('Map of your car and your walk');

it('shows the street map where there is one', async () => {
  await parked({ StreetMap });

  expect(screen.getByTestId('street-map')).toBeVisible();
  expect(grid()).toBeNull();
});

it('draws the same things on the grid, with a scale, where there is none', async () => {
  const app = await parked();

  await app.play((driver) => driver.walks(EAST, 90));

  for (const drawn of ['car-pin', 'walker-dot', 'recorded-line']) {
    expect(screen.getByTestId(drawn)).toBeVisible();
  }
  expect(screen.getByText('20 m')).toBeVisible();
});

it('shows the grid offline', async () => {
  const app = await parked({ StreetMap });

  await after(() => app.phone.online.set(false));

  expect(grid()).toBeVisible();
});

it('shows the grid at a tap', async () => {
  const app = await parked({ StreetMap });

  await app.press('Show plain grid');

  expect(grid()).toBeVisible();
});

it('shows the grid when the tiles do not come', async () => {
  await parked({ StreetMap });

  await after(screen.getByTestId('street-map').props.onUnavailable);

  expect(grid()).toBeVisible();
});

it('shows the grid for a spot with no position', async () => {
  const app = await openApp({ StreetMap });

  await app.press('Save spot');

  expect(grid()).toBeVisible();
});
