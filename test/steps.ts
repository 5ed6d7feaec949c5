// Errands of several taps that many tests need on the way to what they are about.
import { fireEvent, screen } from '@testing-library/react-native';
import { after } from './app';

export async function pressAll(app, ...labels) {
  for (const label of labels) await app.press(label);
}

export const endParking = (app) => pressAll(app, 'End parking', 'Yes, end parking');

export const replaceSpot = (app) => pressAll(app, 'Save new spot', 'End and save new');

export const takePhoto = (app) => pressAll(app, 'Photo', 'Take photo', 'Use photo');

export const deleteAllData = (app) =>
  pressAll(app, 'Settings', 'Delete all data', 'Delete everything');

export async function addDetails(app, { note = '', bay = '' }) {
  await app.press('Note');
  await app.type('Note', note);
  await app.type('Bay', bay);
  await app.press('Save');
}

export async function typeLength(app, minutes) {
  await app.press('Wind meter');
  await app.type('Hours', '');
  await app.type('Minutes', String(minutes));
}

export async function startMeter(app, minutes) {
  await typeLength(app, minutes);
  await app.press('Start');
}

export function doubleTap(label) {
  const button = screen.getByLabelText(label);
  return after(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
}

/** Jest has no layout to drag across, so this starts from the swipe having been recognised. */
export function swipeLeft(spot) {
  return after(() => fireEvent(screen.getByTestId(`swipe-${spot.id}`), 'swipeableOpenStartDrag'));
}

export function minutesToReminders({ phone }) {
  return phone.notifier.pending().map(({ fireAtMs }) => (fireAtMs - phone.clock.now()) / 60_000);
}
