export const common = {
  appName: 'Baycrumb',
  back: 'Back',
  close: 'Close',
  cancel: 'Cancel',
  save: 'Save',
  notNow: 'Not now',
  tryAgain: 'Try again',
  dismiss: 'Dismiss',
  openSettings: 'Open settings',
  loading: 'Loading',
  tabs: { Park: 'Park', History: 'History', Settings: 'Settings' },
} as const;

export const notice = {
  diskFull: 'Your phone’s storage is full, so nothing was changed. Free some space and try again.',
  saveFailed: 'Your spot was not saved. Try again.',
  changeFailed: 'That could not be saved, so nothing was changed. Try again.',
  deleteFailed: 'That could not be deleted. Try again.',
  tracesLeft: 'Some files could not be removed. Use “Delete all data” again.',
  photoFailed: 'The photo was not saved. Try again.',
  openFailed: 'That could not be opened on this phone.',
  nothingToFind: 'There is no car to find yet. Save a spot first.',
} as const;

export const recovery = {
  crashed: 'Something went wrong',
  crashedDetail: 'Your spot and reminders are safe.',
  reopen: 'Reopen Baycrumb',
  cannotOpen: 'Your saved spots could not be opened',
  unreadable: 'Nothing has been deleted. Try again, or restart your phone.',
  newerVersion:
    'They were saved by a newer version of Baycrumb. Nothing has been deleted. Update the app to open them.',
  diskFull:
    'Your phone’s storage is full. Nothing has been deleted. Free some space and try again.',
  erase: 'Erase and start again',
  eraseQuestion: 'Erase everything?',
  eraseDetail: 'Every spot, photo and setting goes for good.',
  eraseConfirm: 'Erase',
} as const;

export const map = {
  label: 'Map of your car and your walk',
  showGrid: 'Show plain grid',
  showMap: 'Show street map',
} as const;
