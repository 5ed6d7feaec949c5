import type { Tour } from './Tour';

const FULL_NOTE =
  'Second aisle past the pay machines, behind the wide pillar, next to the blue van. '
    .repeat(7)
    .slice(0, 500);

async function onboard(tour: Tour): Promise<void> {
  await tour.picture('onboarding-location', 'Park, tap and go');
  await tour.press('Next');
  await tour.picture('onboarding-optional', 'Underground too');
  await tour.press('Continue');
  await tour.panel('Clock: Move at 50×');
  await tour.press('History');
  await tour.picture('history-empty', 'No past parking yet');
  await tour.press('Park');
  await tour.panel('Location: blocked');
  await tour.picture('park-location-denied', 'Location is not allowed');
  await tour.panel('Location: granted');
  await tour.panel('Phone: Add sample history');
  await tour.see('Last parked');
  await tour.picture('park-ready', /^Ground$/);
}

async function parkWithDetails(tour: Tour): Promise<void> {
  await tour.press('Save spot');
  await tour.picture('park-undo', 'Spot saved');
  await tour.press('Note');
  await tour.type('Bay', 'Blue zone B14 east');
  await tour.type('Note', FULL_NOTE);
  await tour.picture('details-too-long', 'too long');
  await tour.type('Bay', 'B14');
  await tour.type('Note', 'Near lifts');
  await tour.press('Save');
  await tour.panel('Camera: blocked');
  await tour.press('Photo');
  await tour.picture('camera-denied', 'Camera is not allowed');
  await tour.panel('Camera: granted');
  await tour.press('Torch on');
  await tour.picture('camera', 'Take photo');
  await tour.press('Take photo');
  await tour.picture('camera-review', 'Use photo');
  await tour.press('Use photo');
  await tour.press('View photo');
  await tour.picture('photo', 'Photo');
  await tour.press('Close');
}

async function windMeter(tour: Tour): Promise<void> {
  await tour.press('Wind meter');
  await tour.type('Hours', '25');
  await tour.picture('meter-too-long', 'The longest timer');
  await tour.type('Hours', '1');
  await tour.type('Minutes', '30');
  await tour.picture('meter', 'Runs out at');
  await tour.panel('Exact alarms: blocked');
  await tour.press('Start');
  await tour.picture('exact-alarms-question', 'Get reminders on time?');
  await tour.press('Allow in settings');
  await tour.panel('Exact alarms: granted');
  await tour.panel('Driver: Walk away');
  await tour.panel('Phone: In background');
  await tour.panel('Driver: Walk away');
  await tour.panel('Phone: In background');
  await tour.picture('park-active', 'Leave by');
  await tour.panel('Clock: +60 min');
  await tour.panel('Clock: +15 min');
  await tour.panel('Notifications: blocked');
  await tour.picture('park-ends-soon', 'Notifications are off');
  await tour.panel('Clock: +15 min');
  await tour.picture('park-expired', /^Expired/);
  await tour.press('Wind meter');
  await tour.type('Hours', '13');
  await tour.picture('meter-extend', 'Runs out at');
  await tour.press('Close');
}

async function walkBack(tour: Tour): Promise<void> {
  await tour.press('Find my car');
  await tour.picture('find', 'Steps');
  await tour.press('Pocket mode');
  await tour.picture('pocket-mode', 'Press and hold');
  await tour.press('Press and hold to leave', 1500);
  await tour.panel('Driver: Walk back');
  await tour.panel('Driver: Walk back');
  await tour.picture('find-arrived', 'You have arrived');
  await tour.press('End parking');
  await tour.picture('end-question', 'End parking?');
  await tour.press('Yes, end parking');
  await tour.panel('Scenarios: Round the block');
  await tour.press('Find my car');
  await tour.picture('find-shortcut', 'Take the shortcut');
  await tour.press('Back');
}

async function goUnderground(tour: Tour): Promise<void> {
  await tour.panel('Scenarios: Drive down, walk out');
  await tour.picture('park-underground', 'Estimated position');
  await tour.panel('Phone: Street map');
  await tour.press('Show plain grid');
  await tour.picture('map-switch', 'Recording your walk');
  await tour.panel('Phone: Street map');
  await tour.press('Find my car');
  await tour.picture('find-levels', '2 levels down');
  await tour.press('Back');
  await tour.press(/^Level,/);
  await tour.picture('level-sheet', 'Which level');
  await tour.press('Cancel');
}

async function getLost(tour: Tour): Promise<void> {
  await tour.panel('Driver: Drive across town');
  await tour.panel('Scenarios: Two hours in the shops');
  await tour.press('Note');
  await tour.type('Bay', 'WEST-WING 12');
  await tour.type('Note', FULL_NOTE);
  await tour.press('Save');
  await tour.picture('park-long-text', 'Multi-Storey');
  await tour.picture('park-long-text-scrolled', 'Wind meter');
  await tour.press('Find my car');
  await tour.picture('find-lost', 'Cannot tell where you are');
  await tour.press('Start from the lift or stairs');
  await tour.picture('find-from-stairs', 'Estimated from your steps');
  await tour.panel('Phone: No compass');
  await tour.press('Find my car');
  await tour.picture('find-no-compass', 'no compass');

  await tour.panel('Phone: No compass');
  for (const control of ['Phone: In background', 'Clock: +15 min', 'Phone: In background']) {
    await tour.panel(control);
  }
  await tour.press('Save new spot');
  await tour.picture('replace-question', 'End current and save new?');
  await tour.press('End and save new');
  await tour.picture('park-no-position', 'Keep the app open');
  await tour.panel('Motion: blocked');
  await tour.panel('Clock: +1 min');
  await tour.picture('park-paused', 'Allow motion');
}

async function lookBack(tour: Tour): Promise<void> {
  await tour.press('History');
  await tour.swipeLeft(/^Harbour Street/);
  await tour.picture('history', 'Kept only on this phone');
  await tour.press(/Multi-Storey/);
  await tour.picture('past-spot', 'Parked');
  await tour.press('Delete');
  await tour.picture('delete-question', 'Delete this spot?');
  await tour.press('Delete spot');
}

async function openSettings(tour: Tour): Promise<void> {
  await tour.press('Settings');
  await tour.picture('settings', 'No account, no ads');
  await tour.press(/^Default reminder/);
  await tour.picture('default-reminder', 'Cancel');
  await tour.press('Cancel');
  await tour.press(/^Your height/);
  await tour.type('Centimetres', '17');
  await tour.press('Save');
  await tour.picture('height', 'Type a height');
  await tour.press('Cancel');
  await tour.picture('settings-privacy', 'Delete all data');
  await tour.press('What stays on this phone');
  await tour.picture('privacy', 'Spots, walks, notes and photos');
  await tour.panel('Phone: Database from a newer app');
  await tour.picture('newer-database', 'could not be opened');
}

export const JOURNEY = [
  onboard,
  parkWithDetails,
  windMeter,
  walkBack,
  goUnderground,
  getLost,
  lookBack,
  openSettings,
];
