import { fireEvent, screen } from '@testing-library/react-native';
import { useEffect } from 'react';
import { baySign } from '../dev/standIns/baySign';
import { after, control, parked } from '../test/app';
import { breakSql } from '../test/fakes';
import { pressAll, takePhoto } from '../test/steps';

const fileNames = (app) => [...app.phone.photos.files.keys()];

async function withPhoto() {
  const app = await parked();
  await takePhoto(app);
  return app;
}

it('asks for the camera when it never has', async () => {
  const app = await parked({ prepare: ({ camera }) => (camera.permission.status = 'unasked') });

  await app.press('Photo');

  expect(app.phone.camera.permission.prompts).toBe(1);
  expect(control('Take photo')).toBeEnabled();
});

it('says so when the camera does not start', async () => {
  function Broken({ onError }) {
    useEffect(() => onError(), [onError]);
    return null;
  }
  const app = await parked({ prepare: (_, views) => (views.Viewfinder = Broken) });

  await app.press('Photo');

  expect(screen.getByText('The camera did not start')).toBeVisible();
});

it('keeps the torch on for a retake', async () => {
  const app = await parked();

  await pressAll(app, 'Photo', 'Torch on', 'Take photo', 'Retake', 'Take photo', 'Use photo');

  expect([...app.phone.photos.files.values()]).toEqual([baySign('B14', true)]);
});

it('keeps nothing of a shot that was not used', async () => {
  const app = await parked();

  await pressAll(app, 'Photo', 'Take photo', 'Close');

  expect([...app.phone.photos.shots, ...fileNames(app)]).toEqual([]);
});

it('opens full screen from the thumbnail', async () => {
  const app = await withPhoto();

  await app.press('View photo');

  expect(screen.getByLabelText('Photo of your spot')).toHaveProp('contentFit', 'contain');
});

it('replaces the old file on a retake', async () => {
  const app = await withPhoto();
  const [oldName] = fileNames(app);

  await takePhoto(app);

  const [{ photoPath }] = await app.rows('spots');
  expect(photoPath).not.toBe(oldName);
  expect(fileNames(app)).toEqual([photoPath]);
});

it.each([
  [
    'the file cannot be kept',
    ({ photos }) => (photos.keep = () => Promise.reject(new Error('I/O'))),
  ],
  ['its name cannot be stored', (phone) => breakSql(phone, /INSERT INTO spots/)],
])('keeps the old photo when %s', async (_, fail) => {
  const app = await withPhoto();
  const before = fileNames(app);
  fail(app.phone);

  await takePhoto(app);

  expect(screen.getByText('The photo was not saved. Try again.')).toBeVisible();
  expect(fileNames(app)).toEqual(before);
});

it('lets the driver try again when the capture fails', async () => {
  function Jammed({ onReady }) {
    useEffect(() => onReady({ shoot: () => Promise.reject(new Error('Busy')) }), [onReady]);
    return null;
  }
  const app = await parked({ prepare: (_, views) => (views.Viewfinder = Jammed) });

  await pressAll(app, 'Photo', 'Take photo');

  expect(screen.getByText('The photo was not saved. Try again.')).toBeVisible();
  expect(control('Take photo')).toBeEnabled();
});

it('shows a placeholder when the file is missing', async () => {
  await withPhoto();
  const failure = { nativeEvent: { error: 'No such file' } };

  await after(() => fireEvent(screen.getByLabelText('Photo of your spot'), 'error', failure));

  expect(screen.getByLabelText('Photo not found')).toBeVisible();
});

it('removes only the files that no spot owns after a launch', async () => {
  const app = await withPhoto();
  const owned = fileNames(app);

  await app.relaunch(() => app.phone.photos.files.set('orphan.jpg', ''));
  await app.wait(3);

  expect(fileNames(app)).toEqual(owned);
});
