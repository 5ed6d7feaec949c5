import { createHash } from 'node:crypto';
import { screen } from '@testing-library/react-native';
import { migrate, MIGRATIONS } from '@/services/database/migrations';
import { openApp } from '../test/app';

// Rows as each released format holds them. A new format adds its own, and these stay as they are.
const FORMAT_1 = `
  INSERT INTO settings VALUES (1, 30, 1, 'ft', 180, 1, 0, 1);
  INSERT INTO spots VALUES
    ('old', 'ended', '2027-01-06T09:00:00.000Z', '2027-01-06T09:45:00.000Z', 50.37, -4.14, 5,
     'gps', NULL, 0, NULL, 1013, 'Mill Lane', 'answered', NULL, NULL, NULL),
    ('now', 'active', '2027-01-07T13:30:00.000Z', NULL, 50.37, -4.14, 12,
     'estimated', NULL, -2, -3, 1013.7, 'Quay Road', 'answered', 'B14', 'Near lifts', 'now.jpg');
  INSERT INTO trail_points VALUES
    (1, 'now', 0, '2027-01-07T13:30:00.000Z', 50.37, -4.14, 0, 0, 'dead_reckoning', -2, 1013.7, 0),
    (2, 'now', 1, '2027-01-07T13:33:00.000Z', 50.37027, -4.14, 0, 30.48, 'gps', 0, 1013, 1);
  INSERT INTO meter_timers VALUES
    ('now', '2027-01-07T13:30:00.000Z', 120, 30, '2027-01-07T15:30:00.000Z', '[]', 'running');
  INSERT INTO pressure_baselines VALUES ('now', 1013, 0, '2027-01-07T13:59:50.000Z');
  INSERT INTO checkpoints VALUES ('now', 0, 30.48, 0, 0, '2027-01-07T13:59:50.000Z');
`;

describe('data in format 1', () => {
  async function prepare({ databaseFile: { sql } }) {
    await migrate(sql, MIGRATIONS.slice(0, 1));
    await sql.execAsync(FORMAT_1);
  }

  it('opens with the active spot whole', async () => {
    await openApp({ prepare, onboarded: false });

    for (const text of ['Quay Road', '−3', 'B14', 'Near lifts', '1:30:00', /100 ft away/]) {
      expect(screen.getByText(text)).toBeVisible();
    }
    expect(screen.getByTestId('gap-line')).toBeVisible();
    expect(screen.getByLabelText('View photo')).toBeVisible();
  });

  it('opens with its history', async () => {
    const app = await openApp({ prepare, onboarded: false });

    await app.press('History');

    expect(screen.getByText('Yesterday, 09:00 · 45 min')).toBeVisible();
  });
});

it('leaves released migrations as they were released', () => {
  const [first] = MIGRATIONS.map((source) => createHash('sha256').update(source).digest('hex'));

  expect(first).toBe('04c84af4a48d55464fe474f883362a8e4194c8e3c2aa167531d7bbcb50f60a50');
});
