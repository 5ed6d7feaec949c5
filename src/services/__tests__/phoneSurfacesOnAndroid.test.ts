import { METERED } from '@/widgets/__tests__/examples';
import * as nativeModule from '../../../modules/baycrumb-native';
import { phoneSurfaces } from '../phoneSurfaces.android';

jest.mock('../../../modules/baycrumb-native', () => ({
  storeSnapshot: jest.fn(),
  refreshWidgets: jest.fn(),
  refreshLiveStatus: jest.fn(),
  scheduleExpiryRefresh: jest.fn(),
}));

const native = jest.mocked(nativeModule);

beforeEach(() => jest.resetAllMocks());

it('stores the whole snapshot', async () => {
  await phoneSurfaces.publish(METERED);

  expect(native.storeSnapshot).toHaveBeenCalledWith(JSON.stringify(METERED));
});

it.each(['refreshWidgets', 'refreshLiveStatus', 'scheduleExpiryRefresh'] as const)(
  'calls %s once the snapshot is stored',
  async (step) => {
    const finished: string[] = [];
    native.storeSnapshot.mockImplementation(async () => {
      await new Promise((resolve) => setTimeout(resolve));
      finished.push('storeSnapshot');
    });
    native[step].mockImplementation(async () => void finished.push(step));

    await phoneSurfaces.publish(METERED);

    expect(finished).toEqual(['storeSnapshot', step]);
  },
);

it('still refreshes the live status when the widgets fail', async () => {
  native.refreshWidgets.mockRejectedValue(new Error('No launcher'));

  await Promise.allSettled([phoneSurfaces.publish(METERED)]);

  expect(native.refreshLiveStatus).toHaveBeenCalledTimes(1);
});

it('reports a surface that failed', async () => {
  native.refreshWidgets.mockRejectedValue(new Error('No launcher'));

  await expect(phoneSurfaces.publish(METERED)).rejects.toThrow('No launcher');
});
