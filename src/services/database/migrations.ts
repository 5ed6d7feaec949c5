import { atomically, type Sql } from './sql';

const VERSION_1 = `
  CREATE TABLE spots (
    id TEXT PRIMARY KEY,
    state TEXT NOT NULL CHECK (state IN ('active', 'ended')),
    createdAt TEXT NOT NULL,
    endedAt TEXT CHECK ((endedAt IS NULL) = (state = 'active')),
    lat REAL,
    lon REAL CHECK ((lon IS NULL) = (lat IS NULL)),
    accuracyM REAL,
    source TEXT NOT NULL CHECK (source IN ('gps', 'estimated')),
    awaitedFix TEXT CHECK (awaitedFix IN ('any', 'good')),
    level INTEGER,
    handSetLevel INTEGER,
    pressureHpa REAL,
    street TEXT,
    lookup TEXT NOT NULL CHECK (lookup IN ('unasked', 'failed', 'answered')),
    bay TEXT,
    note TEXT,
    photoPath TEXT
  ) STRICT;
  CREATE UNIQUE INDEX one_active_spot ON spots (state) WHERE state = 'active';
  CREATE INDEX spots_by_age ON spots (state, createdAt, id);

  CREATE TABLE trail_points (
    id INTEGER PRIMARY KEY,
    spotId TEXT NOT NULL REFERENCES spots ON DELETE CASCADE,
    seq INTEGER NOT NULL,
    t TEXT NOT NULL,
    lat REAL,
    lon REAL,
    eastM REAL NOT NULL,
    northM REAL NOT NULL,
    source TEXT NOT NULL CHECK (source IN ('gps', 'dead_reckoning')),
    level INTEGER,
    pressureHpa REAL,
    gapBefore INTEGER NOT NULL,
    UNIQUE (spotId, seq)
  ) STRICT;

  CREATE TABLE meter_timers (
    spotId TEXT PRIMARY KEY REFERENCES spots ON DELETE CASCADE,
    startAt TEXT NOT NULL,
    durationMin INTEGER NOT NULL CHECK (durationMin BETWEEN 1 AND 1440),
    leadMin INTEGER NOT NULL CHECK (leadMin BETWEEN 5 AND 120),
    expiresAt TEXT NOT NULL,
    notificationIds TEXT NOT NULL,
    state TEXT NOT NULL CHECK (state IN ('running', 'expired', 'cancelled'))
  ) STRICT;

  CREATE TABLE pressure_baselines (
    spotId TEXT PRIMARY KEY REFERENCES spots ON DELETE CASCADE,
    groundHpa REAL NOT NULL,
    level INTEGER NOT NULL,
    capturedAt TEXT NOT NULL
  ) STRICT;

  CREATE TABLE checkpoints (
    spotId TEXT PRIMARY KEY REFERENCES spots ON DELETE CASCADE,
    eastM REAL NOT NULL,
    northM REAL NOT NULL,
    lengthM REAL NOT NULL,
    unwatchedMs REAL NOT NULL,
    capturedAt TEXT NOT NULL
  ) STRICT;

  CREATE TABLE settings (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    defaultLeadMin INTEGER NOT NULL,
    haptics INTEGER NOT NULL,
    units TEXT NOT NULL CHECK (units IN ('m', 'ft')),
    heightCm REAL,
    streetLookup INTEGER NOT NULL,
    analyticsOptOut INTEGER NOT NULL,
    onboarded INTEGER NOT NULL
  ) STRICT;
`;

/** The schema version is the number of these that have run. Append; never edit a released one. */
export const MIGRATIONS = [VERSION_1];

export class NewerDatabaseError extends Error {
  override name = 'NewerDatabaseError';
}

export async function migrate(sql: Sql, migrations: string[] = MIGRATIONS): Promise<void> {
  const row = await sql.getFirstAsync<{ user_version: number }>('PRAGMA user_version', []);
  let version = row?.user_version ?? 0;
  if (version > migrations.length) throw new NewerDatabaseError();

  for (const migration of migrations.slice(version)) {
    version += 1;
    await atomically(sql, () => sql.execAsync(`${migration}; PRAGMA user_version = ${version}`));
  }
}
