import { fireEvent, screen } from '@testing-library/react-native';
import { migrate } from '@/services/database/migrations';
import { addSampleHistory } from '../dev/sampleHistory';
import { after, control, openApp } from '../test/app';
import { breakSql } from '../test/fakes';
import { pressAll, swipeLeft } from '../test/steps';

async function onHistoryOf(count) {
  const queries = [];
  async function prepare(phone) {
    const { sql } = phone.databaseFile;
    await migrate(sql);
    await addSampleHistory(sql, phone, count);
    const { getAllAsync } = sql;
    sql.getAllAsync = async (source, params) => {
      const rows = await getAllAsync(source, params);
      queries.push({ table: /FROM (\w+)/.exec(source)[1], rows: rows.length });
      return rows;
    };
  }
  const app = await openApp({ prepare });
  await app.press('History');
  return { ...app, queries };
}

const scrollToEnd = () => after(() => fireEvent(screen.getByTestId('history'), 'endReached'));

it('lists spots newest first', async () => {
  await onHistoryOf(3);

  expect(screen.getAllByLabelText(/ · /).map((row) => row.props.accessibilityLabel)).toEqual([
    'Mill Lane, Yesterday, 14:00 · 2 h 10 min',
    'Airport Way, 5 Jan, 14:00 · 21 h 50 min',
    'Station Approach, 4 Jan, 14:00 · 9 h 35 min',
  ]);
});

it('opens having read one page of spots but no trail', async () => {
  const app = await onHistoryOf(100);

  expect(app.queries).toEqual([{ table: 'spots', rows: 30 }]);
});

it('reads the rest as the list is scrolled', async () => {
  const app = await onHistoryOf(40);

  await scrollToEnd();
  await scrollToEnd();

  expect(app.queries.map((query) => query.rows)).toEqual([30, 10]);
});

it('offers to try again when older spots cannot be read', async () => {
  const app = await onHistoryOf(40);
  breakSql(app.phone, /SELECT/);

  await scrollToEnd();

  expect(screen.getByText('Older spots could not be loaded')).toBeVisible();
});

it('leaves no row open that is handed on to another spot', async () => {
  const app = await onHistoryOf(30);
  await swipeLeft((await app.rows('spots'))[0]);
  const scrolled = {
    contentOffset: { x: 0, y: 1700 },
    contentSize: { height: 2400 },
    layoutMeasurement: { height: 700 },
  };

  await after(() => fireEvent.scroll(screen.getByTestId('history'), { nativeEvent: scrolled }));

  expect(screen.queryByLabelText('Delete')).toBeNull();
});

describe('the detail', () => {
  it('shows the walk with what was noted', async () => {
    const app = await onHistoryOf(1);

    await app.press(/^Mill Lane/);

    expect(screen.getByTestId('recorded-line')).toBeVisible();
    for (const text of ['Bay C3', 'Level −1', 'By the trolley park', 'Yesterday, 16:10']) {
      expect(screen.getByText(text)).toBeVisible();
    }
  });

  it('can try again when the walk cannot be read', async () => {
    const app = await onHistoryOf(1);
    const mend = breakSql(app.phone, /FROM trail_points/);
    await app.press(/^Mill Lane/);
    mend();

    await app.press('Try again');

    expect(screen.getByTestId('recorded-line')).toBeVisible();
  });
});

describe('deleting', () => {
  it('takes the trail with the spot', async () => {
    const app = await onHistoryOf(1);

    await pressAll(app, /^Mill Lane/, 'Delete', 'Delete spot');

    expect(screen.getByText('No past parking yet')).toBeVisible();
    expect(await app.rows('trail_points')).toEqual([]);
  });

  it('is an action of the row for a screen reader', async () => {
    const app = await onHistoryOf(2);
    const action = { nativeEvent: { actionName: 'delete' } };

    await after(() => fireEvent(control(/^Mill Lane/), 'accessibilityAction', action));
    await app.press('Delete spot');

    expect(await app.rows('spots')).toMatchObject([{ street: 'Airport Way' }]);
  });

  it('keeps the photo when the spot cannot be deleted', async () => {
    const app = await onHistoryOf(1);
    breakSql(app.phone, /DELETE/);

    await pressAll(app, /^Mill Lane/, 'Delete', 'Delete spot');

    expect(screen.getByText('That could not be deleted. Try again.')).toBeVisible();
    expect(app.phone.photos.files.size).toBe(1);
  });
});
