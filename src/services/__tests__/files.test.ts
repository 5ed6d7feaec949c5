import { Directory, File, Paths } from 'expo-file-system';
import { excludeFromBackup } from '../../../modules/baycrumb-native';
import { createPhoneDatabaseFile } from '../databaseFile';
import { phonePhotos } from '../photos';

jest.mock('../../../modules/baycrumb-native', () => ({ excludeFromBackup: jest.fn() }));
jest.mock('expo-sqlite', () => ({ openDatabaseAsync: async () => ({}) }));

function takeShot() {
  const cache = new Directory(Paths.cache, 'Camera');
  cache.create({ idempotent: true });
  const shot = new File(cache, 'shot.jpg');
  shot.create({ overwrite: true });
  return shot;
}

beforeEach(() => jest.clearAllMocks());

it('keeps a shot under the given name', async () => {
  await phonePhotos.keep(takeShot().uri, 'kept.jpg');

  expect(await phonePhotos.names()).toContain('kept.jpg');
  expect(new File(phonePhotos.uriOf('kept.jpg')).exists).toBe(true);
});

it('removes a photo, even a second time', async () => {
  await phonePhotos.keep(takeShot().uri, 'old.jpg');

  await phonePhotos.remove('old.jpg');
  await phonePhotos.remove('old.jpg');

  expect(await phonePhotos.names()).not.toContain('old.jpg');
});

it("discards the camera's shots", async () => {
  const shot = takeShot();

  await phonePhotos.discardShots();

  expect(shot.exists).toBe(false);
});

it.each([
  ['photos', () => phonePhotos.keep(takeShot().uri, 'private.jpg')],
  ['SQLite', () => createPhoneDatabaseFile().open()],
])('keeps the %s folder out of the backup', async (folder, write) => {
  await write();

  expect(excludeFromBackup).toHaveBeenCalledWith(new Directory(Paths.document, folder).uri);
});
