import { endedSpot } from '@/domain/spot';
import { createMemoryDatabase } from '../../../../dev/standIns/memoryDatabase';
import { aPoint, aSpot } from '../../../../test/builders';
import { Database } from '../Database';
import { migrate, MIGRATIONS } from '../migrations';
import { getActiveSpot, getEndedSpots, putSpot } from '../spots';
import { atomically } from '../sql';
import { appendPoint, getPoints } from '../trails';

async function open() {
  return new Database(await createMemoryDatabase()).inTurn(async (sql) => sql);
}

it('refuses a second active spot', async () => {
  const sql = await open();
  await putSpot(sql, aSpot());

  await expect(putSpot(sql, aSpot({ id: 'another' }))).rejects.toThrow('UNIQUE');
});

it('refuses a point that belongs to no spot', async () => {
  await expect(appendPoint(await open(), 'gone', aPoint())).rejects.toThrow('FOREIGN KEY');
});

it('keeps the trail of a spot that is written again', async () => {
  const sql = await open();
  await putSpot(sql, aSpot());
  await appendPoint(sql, 'spot-1', aPoint({ gapBefore: true }));

  await putSpot(sql, aSpot({ bay: 'B14' }));

  expect(await getPoints(sql, 'spot-1')).toEqual([aPoint({ gapBefore: true })]);
});

it('pages through spots saved at the same instant without skipping one', async () => {
  const sql = await open();
  for (const id of ['a', 'b', 'c']) await putSpot(sql, endedSpot(aSpot({ id }), 'later'));

  const first = await getEndedSpots(sql, null, 2);
  const second = await getEndedSpots(sql, first.at(-1), 2);

  expect([...first, ...second].map((spot) => spot.id)).toEqual(['c', 'b', 'a']);
});

it("does not let a job be rolled back with another's transaction", async () => {
  const database = new Database(await createMemoryDatabase());

  await Promise.allSettled([
    database.inTurn((sql) => atomically(sql, () => sql.execAsync('NONSENSE'))),
    database.inTurn((sql) => putSpot(sql, aSpot())),
  ]);

  expect(await database.inTurn(getActiveSpot)).toEqual(aSpot());
});

it('reports a full disk as itself from inside a transaction', async () => {
  const sql = await open();
  await sql.execAsync('PRAGMA max_page_count = 1');

  const write = atomically(sql, () => putSpot(sql, aSpot({ note: 'x'.repeat(9000) })));

  await expect(write).rejects.toThrow('disk is full');
});

describe('a later migration', () => {
  it('runs once, on top of the stored data', async () => {
    const sql = await open();
    await putSpot(sql, aSpot());
    const later = [...MIGRATIONS, 'ALTER TABLE spots ADD COLUMN colour TEXT'];

    await migrate(sql, later);
    await migrate(sql, later);

    expect(await getActiveSpot(sql)).toEqual(aSpot({ colour: null }));
  });

  it('changes nothing if it fails half-way', async () => {
    const sql = await open();
    await putSpot(sql, aSpot());

    await expect(migrate(sql, [...MIGRATIONS, 'DELETE FROM spots; NONSENSE'])).rejects.toThrow();

    expect(await getActiveSpot(sql)).toEqual(aSpot());
  });
});
