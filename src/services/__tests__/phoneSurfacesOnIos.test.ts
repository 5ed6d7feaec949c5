import { AppState } from 'react-native';
import { MINUTE_MS } from '@/domain/time';
import { EXPIRY_MS, METERED, NOT_PARKED, NOW_MS, PARKED } from '@/widgets/__tests__/examples';
import { widgetTimeline, type LiveStatusProps } from '@/widgets/props';
import { storeSnapshot } from '../../../modules/baycrumb-native';
import { phoneSurfaces } from '../phoneSurfaces.ios';

type Activity = {
  props: LiveStatusProps;
  url: string;
  staleDate?: Date;
  startedAtMs: number;
  endedByIos?: boolean;
};

const mockUpdateTimeline = jest.fn();
let mockActivities: Activity[] = [];
let mockStartError: Error | null = null;

jest.mock('../../../modules/baycrumb-native', () => ({ storeSnapshot: jest.fn() }));

jest.mock('expo-widgets', () => ({
  createWidget: () => ({ updateTimeline: (entries: unknown) => mockUpdateTimeline(entries) }),
  createLiveActivity: () => ({
    start(props: LiveStatusProps, url: string, staleDate?: Date) {
      if (mockStartError) throw mockStartError;
      const activity = { props, url, staleDate, startedAtMs: Date.now() };
      mockActivities.push(activity);
      return mockHandleFor(activity);
    },
    getInstances: () => mockActivities.filter(({ endedByIos }) => !endedByIos).map(mockHandleFor),
  }),
}));

function mockHandleFor(activity: Activity) {
  return {
    async update(props: LiveStatusProps, staleDate?: Date) {
      Object.assign(activity, { props, staleDate });
    },
    async end() {
      if (!mockActivities.includes(activity)) {
        throw Object.assign(new Error(), { code: 'ERR_LIVE_ACTIVITY_NOT_FOUND' });
      }
      mockActivities = mockActivities.filter((other) => other !== activity);
    },
  };
}

function passNineHours(): void {
  jest.setSystemTime(NOW_MS + 9 * 60 * MINUTE_MS);
  for (const activity of mockActivities) activity.endedByIos = true;
}

beforeEach(() => {
  jest.useFakeTimers({ now: NOW_MS });
  jest.mocked(storeSnapshot).mockReset();
  mockUpdateTimeline.mockReset();
  mockActivities = [];
  mockStartError = null;
  AppState.currentState = 'active';
});

afterEach(() => jest.useRealTimers());

it('hands the widget its timeline', async () => {
  await phoneSurfaces.publish(METERED);

  expect(mockUpdateTimeline).toHaveBeenCalledWith(widgetTimeline(METERED, NOW_MS));
});

it('stores the snapshot for the intents', async () => {
  await phoneSurfaces.publish(METERED);

  expect(storeSnapshot).toHaveBeenCalledWith(JSON.stringify(METERED));
});

describe('the live status', () => {
  it('starts with a link to Find my car', async () => {
    await phoneSurfaces.publish(PARKED);

    expect(mockActivities).toMatchObject([{ url: 'baycrumb://find' }]);
  });

  it('goes stale at the expiry', async () => {
    await phoneSurfaces.publish(METERED);

    expect(mockActivities).toMatchObject([{ staleDate: new Date(EXPIRY_MS) }]);
  });

  it('is never given a stale date in the past', async () => {
    jest.setSystemTime(EXPIRY_MS + MINUTE_MS);

    await phoneSurfaces.publish(METERED);

    expect(mockActivities).toMatchObject([{ staleDate: undefined }]);
  });

  it('is updated in place while it is new', async () => {
    await phoneSurfaces.publish(PARKED);
    jest.setSystemTime(NOW_MS + MINUTE_MS);

    await phoneSurfaces.publish(METERED);

    expect(mockActivities).toMatchObject([
      { startedAtMs: NOW_MS, props: { meter: METERED.meter } },
    ]);
  });

  it('starts afresh when the app is opened later', async () => {
    await phoneSurfaces.publish(PARKED);
    const laterMs = NOW_MS + 60 * MINUTE_MS;
    jest.setSystemTime(laterMs);

    await phoneSurfaces.publish(PARKED);

    expect(mockActivities).toMatchObject([{ startedAtMs: laterMs }]);
  });

  it('stays on screen when iOS refuses a fresh one', async () => {
    await phoneSurfaces.publish(PARKED);
    jest.setSystemTime(NOW_MS + 60 * MINUTE_MS);
    mockStartError = new Error('Too many activities');

    await Promise.allSettled([phoneSurfaces.publish(PARKED)]);

    expect(mockActivities).toMatchObject([{ startedAtMs: NOW_MS }]);
  });

  it('is not started from the background', async () => {
    AppState.currentState = 'background';

    await phoneSurfaces.publish(PARKED);

    expect(mockActivities).toEqual([]);
  });

  it('ends when parking does', async () => {
    await phoneSurfaces.publish(METERED);

    await phoneSurfaces.publish(NOT_PARKED);

    expect(mockActivities).toEqual([]);
  });

  it('leaves the lock screen when parking ends after the 8-hour limit', async () => {
    await phoneSurfaces.publish(PARKED);
    passNineHours();

    await phoneSurfaces.publish(NOT_PARKED);

    expect(mockActivities).toEqual([]);
  });

  it('is not doubled when the app is opened after the 8-hour limit', async () => {
    await phoneSurfaces.publish(PARKED);
    passNineHours();

    await phoneSurfaces.publish(PARKED);

    expect(mockActivities).toMatchObject([{ startedAtMs: Date.now() }]);
  });

  it('is no failure to end when the driver has swiped it away', async () => {
    await phoneSurfaces.publish(PARKED);
    mockActivities = [];

    await expect(phoneSurfaces.publish(NOT_PARKED)).resolves.toBeUndefined();
  });

  it('still starts when the widget fails', async () => {
    mockUpdateTimeline.mockImplementation(() => {
      throw new Error('No layout');
    });

    await Promise.allSettled([phoneSurfaces.publish(PARKED)]);

    expect(mockActivities).toHaveLength(1);
  });

  it('is no failure when the driver has turned it off', async () => {
    mockStartError = Object.assign(new Error(), { code: 'ERR_LIVE_ACTIVITIES_NOT_SUPPORTED' });

    await expect(phoneSurfaces.publish(PARKED)).resolves.toBeUndefined();
  });

  it('reports any other failure to start', async () => {
    mockStartError = new Error('Too many activities');

    await expect(phoneSurfaces.publish(PARKED)).rejects.toThrow('Too many activities');
  });
});
