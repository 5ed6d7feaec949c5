import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { privateFolder } from './privateFolder';

export type Photos = {
  /** Copies a shot out of the camera's cache. The shot stays, so a failed save can be retried. */
  keep(shotUri: string, name: string): Promise<void>;
  uriOf(name: string): string;
  names(): Promise<string[]>;
  /** A file that is already gone is no error. */
  remove(name: string): Promise<void>;
  /** Removes the shots that were taken but never kept. */
  discardShots(): Promise<void>;
  /** Removes every copy that was made to show a photo. */
  clearCache(): Promise<void>;
};

const FOLDER = 'photos';

export const phonePhotos: Photos = {
  keep: async (shotUri, name) => new File(shotUri).copy(new File(privateFolder(FOLDER), name)),
  uriOf: (name) => new File(Paths.document, FOLDER, name).uri,
  async names() {
    const entries = privateFolder(FOLDER).list();
    return entries.map((entry) => entry.name);
  },
  async remove(name) {
    const file = new File(Paths.document, FOLDER, name);
    if (file.exists) file.delete();
  },
  async discardShots() {
    const shots = new Directory(Paths.cache, 'Camera');
    if (shots.exists) shots.delete();
  },
  async clearCache() {
    await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
  },
};
