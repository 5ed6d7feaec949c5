import { screen } from '@testing-library/react-native';
import { EAST } from '../dev/scenarios/Driver';
import { after, openApp, parked } from '../test/app';
import {
  addDetails,
  deleteAllData,
  endParking,
  pressAll,
  startMeter,
  takePhoto,
} from '../test/steps';

const NOTE = 'Key under the wheel arch';

const fileText = (app) => Buffer.from(app.phone.databaseFile.bytes()).toString('latin1');

async function withEverything() {
  const app = await parked();
  await addDetails(app, { note: NOTE });
  await takePhoto(app);
  await startMeter(app, 60);
  await app.play((driver) => driver.walks(EAST, 30));
  return app;
}

describe('Delete all data', () => {
  it('leaves no row in any table', async () => {
    const app = await withEverything();

    await deleteAllData(app);

    const tables = await app.rows(`sqlite_schema WHERE type = 'table'`);
    const rows = await Promise.all(tables.map((table) => app.rows(table.name)));
    expect(rows).toEqual([[], [], [], [], [], []]);
  });

  it("leaves none of the note's bytes in the file", async () => {
    const app = await withEverything();

    await deleteAllData(app);

    expect(fileText(app)).not.toContain(NOTE);
  });

  it('leaves no photo or cached copy', async () => {
    const app = await withEverything();
    const { files, shots, cached } = app.phone.photos;
    shots.add('abandoned');

    await deleteAllData(app);

    expect([...files, ...shots, ...cached]).toEqual([]);
  });

  it('leaves no reminder', async () => {
    const app = await withEverything();

    await deleteAllData(app);

    expect(await app.phone.notifier.ids()).toEqual([]);
  });

  it('says so when a file could not be removed', async () => {
    const app = await withEverything();
    app.phone.photos.remove = () => Promise.reject(new Error('Busy'));

    await deleteAllData(app);

    expect(screen.getByText(/Some files could not be removed/)).toBeVisible();
  });
});

describe("a note's bytes", () => {
  it('are in the file while it is kept', async () => {
    const app = await withEverything();

    expect(fileText(app)).toContain(NOTE);
  });

  it('leave the file when its spot is deleted', async () => {
    const app = await withEverything();
    await endParking(app);

    await pressAll(app, /Last parked/, 'Delete', 'Delete spot');

    expect(fileText(app)).not.toContain(NOTE);
  });
});

describe('reports', () => {
  it('hold a crash without its message', async () => {
    const app = await openApp();

    await after(() => app.phone.crashes.emit(new RangeError(NOTE)));

    const { crashes } = app.phone.analyticsSink;
    expect(crashes).toMatchObject([{ name: 'RangeError' }]);
    expect(JSON.stringify(crashes)).not.toContain(NOTE);
  });

  it('all stop after opting out', async () => {
    const app = await openApp();
    await pressAll(app, 'Settings', 'Usage counts and crash reports');

    await pressAll(app, 'Park', 'Save spot');
    await after(() => app.phone.crashes.emit(new Error()));

    expect(app.phone.analyticsSink).toMatchObject({ events: [], crashes: [] });
  });
});

it('says who is sent a position', async () => {
  const app = await openApp();

  await pressAll(app, 'Settings', 'What stays on this phone');

  expect(
    screen.getByText(/sends that spot’s position to Apple \(iPhone\) or Google/),
  ).toBeVisible();
});

it('listens to no sensor in the background', async () => {
  const app = await parked();
  const { location, sensors } = app.phone;
  const watched = () =>
    [location.fixes, sensors.motion, sensors.steps, sensors.pressure].map((one) => one.isWatched());
  expect(watched()).toEqual([true, true, true, true]);

  await after(() => app.phone.foreground.set(false));

  expect(watched()).toEqual([false, false, false, false]);
});
