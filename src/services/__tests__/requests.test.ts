import type { RequestedAction } from '@/domain/links';
import { MINUTE_MS, SECOND_MS } from '@/domain/time';
import type { PendingLink } from '../../../modules/baycrumb-native';
import { phoneRequests } from '../requests';

const mockListeners = new Set<() => void>();
let mockPending: PendingLink | null = null;

jest.mock('../../../modules/baycrumb-native', () => ({
  takePendingLink() {
    const taken = mockPending;
    mockPending = null;
    return taken;
  },
  addPendingLinkListener(listener: () => void) {
    mockListeners.add(listener);
    return { remove: () => mockListeners.delete(listener) };
  },
}));

function arrive(url: string, agoMs = 0): void {
  mockPending = { url, atMs: Date.now() - agoMs };
  mockListeners.forEach((listener) => listener());
}

function watch() {
  const actions: RequestedAction[] = [];
  const stop = phoneRequests.watch((action) => actions.push(action));
  return { actions, stop };
}

beforeEach(() => {
  mockListeners.clear();
  mockPending = null;
});

it('delivers the link that launched the app', () => {
  arrive('baycrumb://save', 10 * SECOND_MS);

  const { actions } = watch();

  expect(actions).toEqual(['save']);
});

it('delivers a link that arrives while the app is open', () => {
  const { actions } = watch();

  arrive('baycrumb://find');

  expect(actions).toEqual(['find']);
});

it('does not repeat the launch link for a second watch', () => {
  arrive('baycrumb://save');
  watch().stop();

  const { actions } = watch();

  expect(actions).toEqual([]);
});

it('delivers the same link again when the driver asks again', () => {
  const { actions } = watch();

  arrive('baycrumb://find');
  arrive('baycrumb://find');

  expect(actions).toEqual(['find', 'find']);
});

it('keeps a link that arrives between two watches for the second', () => {
  watch().stop();
  arrive('baycrumb://save');

  const { actions } = watch();

  expect(actions).toEqual(['save']);
});

it('drops a request made minutes ago', () => {
  arrive('baycrumb://save', 2 * MINUTE_MS);

  const { actions } = watch();

  expect(actions).toEqual([]);
});

it('ignores a link that names no action', () => {
  const { actions } = watch();

  arrive('baycrumb://elsewhere');

  expect(actions).toEqual([]);
});
