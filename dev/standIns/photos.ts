import type { Photos } from '@/services/photos';

export type StandInPhotos = Photos & {
  /** File names, each with the URI of its picture. */
  files: Map<string, string>;
  shots: Set<string>;
  /** The names of photos that have been shown, and so would have a cached copy. */
  cached: Set<string>;
};

/** Not a picture, so it fails to load just as a missing file does. */
const MISSING = 'data:image/jpeg;base64,';

export function createPhotos(): StandInPhotos {
  const files = new Map<string, string>();
  const shots = new Set<string>();
  const cached = new Set<string>();
  return {
    files,
    shots,
    cached,
    async keep(shotUri, name) {
      if (!shots.has(shotUri)) throw new Error('No such shot');
      files.set(name, shotUri);
    },
    uriOf(name) {
      cached.add(name);
      return files.get(name) ?? MISSING;
    },
    names: async () => [...files.keys()],
    remove: async (name) => void files.delete(name),
    discardShots: async () => shots.clear(),
    clearCache: async () => cached.clear(),
  };
}
