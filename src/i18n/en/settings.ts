export const settings = {
  subtitle: 'No account, no ads',
  permissions: 'Permissions',
  access: {
    location: 'Location',
    motion: 'Motion',
    camera: 'Camera',
    notifications: 'Notifications',
    exactAlarms: 'Alarms & reminders',
  },
  status: {
    granted: 'Allowed',
    unasked: 'Not asked',
    denied: 'Off',
    blocked: 'Off',
    approximate: 'Approximate',
    off: 'Switched off',
  },
  preferences: 'Preferences',
  defaultLead: 'Default reminder',
  units: 'Units',
  unitNames: { m: 'Metres', ft: 'Feet' },
  haptics: 'Haptics',
  privacy: 'Privacy',
  streetLookup: 'Look up street names',
  streetLookupHint: 'Sends a spot’s position to Apple or Google',
  analytics: 'Usage counts and crash reports',
  analyticsHint: 'Never with a place, note or photo',
  deleteAll: 'Delete all data',
  deleteAllQuestion: 'Delete all data?',
  deleteAllDetail:
    'Your current spot, history, photos and reminders go for good, and every setting returns to its default.',
  deleteAllConfirm: 'Delete everything',
} as const;

export const height = {
  title: 'Your height',
  why: 'It sets the length of your step, for better estimates underground.',
  notSet: 'Not set',
  centimetres: 'Centimetres',
  feet: 'Feet',
  inches: 'Inches',
  clear: 'Clear height',
  notANumber: {
    m: 'Type your height as a number, such as 175.',
    ft: 'Type whole feet in one box and inches in the other.',
  },
  impossible: 'Type a height from {{shortest}} to {{tallest}}.',
} as const;

export const privacy = {
  title: 'What stays on this phone',
  staysTitle: 'What stays',
  leavesTitle: 'What can leave',
  spots: {
    title: 'Spots, walks, notes and photos',
    detail:
      'They are stored only on this phone. Baycrumb has no account and no server, and tells your phone to leave them out of its backups.',
  },
  usage: {
    title: 'Usage counts and crash reports',
    detail:
      'This version sends them to no one. They name the feature used or the code that failed, never a place, note or photo. You can switch them off in Settings.',
  },
  lockScreen: {
    title: 'Your lock screen',
    detail:
      'It can show the street, level, bay, distance and time left. Your note shows only on home screen widgets, and coordinates on neither.',
  },
  streets: {
    title: 'Street names',
    detail:
      'Once a save can no longer be undone, your phone sends that spot’s position to Apple (iPhone) or Google (Android) for its street, and again if the pin moves. You can switch this off in Settings.',
  },
  maps: {
    title: 'Street maps',
    detail:
      'To draw a street map, your phone asks Apple or Google for the area around your car and walk. The plain grid asks for nothing.',
  },
  sharing: {
    title: 'Share and Open in Maps',
    detail:
      'When you tap them, they hand your spot to another app. Share includes the level, bay, note and meter time.',
  },
  widgets: {
    title: 'Widgets and Siri on iPhone',
    detail:
      'The words on your widget, including your note, may be in an iPhone backup made while you are parked. If you ask Siri where your car is, Siri is given the answer.',
  },
} as const;

export const onboarding = {
  step: 'Baycrumb · {{step}} of 2',
  required: {
    title: 'Park, tap and go',
    detail: 'One tap saves where you parked, and Baycrumb leads you back the way you came.',
    heading: 'Required',
    next: 'Next',
  },
  optional: {
    title: 'Underground too',
    detail: 'Your phone will now ask for each permission. These three are up to you.',
    heading: 'Optional',
    next: 'Continue',
  },
  why: {
    location: 'Saves your spot and your walk, only while the app is open',
    motion: 'Follows your steps and level where satellites cannot',
    camera: 'Takes a photo of your spot',
    notifications: 'Reminds you before the meter runs out',
  },
  promise: 'No account, no ads. Street names and maps come from Apple or Google.',
} as const;
