import { screen } from '@testing-library/react-native';
import { control, openApp, parked } from '../test/app';
import { breakSql } from '../test/fakes';
import { addDetails, pressAll, startMeter } from '../test/steps';

const FAMILY = '👨‍👩‍👧‍👦';
const AWKWARD = `${FAMILY} 地下二階 مخرج "it's" {{x}} $t(common.save) <b>&amp; $& '); DROP TABLE spots; --`;

it('gives a note back exactly as typed after a relaunch', async () => {
  const app = await parked();
  await addDetails(app, { note: AWKWARD });

  await app.relaunch();

  expect(screen.getByText(AWKWARD)).toBeVisible();
});

it('counts an emoji as one character', async () => {
  const app = await parked();
  await app.press('Bay');

  await app.type('Bay', FAMILY.repeat(12));

  expect(screen.getByText('12 / 12')).toBeVisible();
  expect(control('Save')).toBeEnabled();
});

it.each([
  ['Bay', 13],
  ['Note', 501],
])('refuses a %s of %d characters without cutting it', async (field, length) => {
  const app = await parked();
  await app.press(field);

  await app.type(field, 'é'.repeat(length));

  expect(screen.getByText('That is 1 character too long.')).toBeVisible();
  expect(control('Save')).toBeDisabled();
});

it('clears a detail that is only spaces', async () => {
  const app = await parked();
  await addDetails(app, { note: 'Near lifts', bay: 'B14' });

  await addDetails(app, { note: ' \n', bay: ' ' });

  expect(await app.rows('spots')).toMatchObject([{ note: null, bay: null }]);
});

it('keeps what was typed when the write fails', async () => {
  const app = await parked();
  breakSql(app.phone, /INSERT INTO spots/);

  await addDetails(app, { note: 'Near lifts' });

  expect(screen.getByText(/could not be saved/)).toBeVisible();
  expect(screen.getByDisplayValue('Near lifts')).toBeVisible();
});

describe('closing with unsaved text', () => {
  async function closingUnsaved() {
    const app = await parked();
    await app.press('Note');
    await app.type('Note', 'Near lifts');
    await app.press('Close');
    return app;
  }

  it('lets the driver keep editing', async () => {
    const app = await closingUnsaved();

    await app.press('Keep editing');

    expect(screen.getByDisplayValue('Near lifts')).toBeVisible();
  });

  it('discards it once confirmed', async () => {
    const app = await closingUnsaved();

    await app.press('Discard');

    expect(control('Find my car')).toBeVisible();
    expect(screen.queryByText('Near lifts')).toBeNull();
  });
});

describe('Share', () => {
  it('gives someone else all they need to collect the car', async () => {
    const app = await parked();
    await addDetails(app, { note: AWKWARD, bay: '{{bay}}' });
    await startMeter(app, 60);

    await app.press('Share');

    expect(app.phone.output.shared[0].split('\n')).toEqual([
      'The car is on Harbour Street',
      'Ground level',
      'Bay {{bay}}',
      `Note: ${AWKWARD}`,
      'The meter runs out at 15:00',
      'https://www.google.com/maps/search/?api=1&query=50.370000,-4.140000',
    ]);
  });

  it('makes up no link for a spot with no position', async () => {
    const app = await openApp();

    await pressAll(app, 'Save spot', 'Share');

    expect(app.phone.output.shared).toEqual(['The car is parked']);
  });
});
