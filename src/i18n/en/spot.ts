export const spot = {
  invitation: 'Just parked?',
  invitationDetail: 'One tap saves the spot. Details can wait.',
  save: 'Save spot',
  accuracy: 'Accuracy',
  plusMinus: '±{{distance}}',
  signal: 'Signal',
  signalIs: { good: 'Good', weak: 'Weak', searching: 'Looking', none: 'None' },
  level: 'Level',
  noFigure: '–',
  lastParked: 'Last parked {{day}} · {{duration}}',
  today: 'today',
  yesterday: 'yesterday',

  saved: 'Spot saved',
  undo: 'Undo',
  justParked: 'Parked just now',
  parkedAgo: 'Parked {{duration}} ago',
  away: '{{distance}} away',
  aboutAway: 'about {{distance}} away',
  sinceAndAway: '{{since}} · {{away}}',
  unplaced: 'Your spot',
  estimatedPin: 'Estimated position, ±{{distance}}',
  seeking: 'Finding your position',
  seekingDetail:
    'Keep the app open while it finds the position. Until then, the level, the bay and a photo will lead you back.',
  neverPlaced: 'This spot is not on the map',
  neverPlacedDetail:
    'Your phone had no position here. The level, bay and photo will lead you back.',

  set: 'Set',
  add: 'Add',
  photo: 'Photo',
  note: 'Note',
  bay: 'Bay',
  bayNamed: 'Bay {{bay}}',
  addNote: 'Add a note',
  share: 'Share',
  find: 'Find my car',
  saveNew: 'Save new spot',
  replaceQuestion: 'End current and save new?',
  replaceDetail: 'Your current spot moves to History, and its timer stops.',
  replace: 'End and save new',
  end: 'End parking',
  endQuestion: 'End parking?',
  endDetail: 'This spot moves to History, and its timer stops.',
  endConfirm: 'Yes, end parking',

  shared: {
    onStreet: 'The car is on {{street}}',
    parked: 'The car is parked',
    note: 'Note: {{note}}',
    runsOut: 'The meter runs out at {{time}}',
    ranOut: 'The meter ran out: {{time}}',
  },
} as const;

export const location = {
  unasked: {
    title: 'Location is needed',
    detail: 'Baycrumb uses it only while open, to save your spot and lead you back.',
    action: 'Allow location',
  },
  denied: {
    title: 'Location is not allowed',
    detail: 'Without it, Baycrumb cannot save a spot or lead you back.',
    action: 'Allow location',
  },
  blocked: {
    title: 'Location is not allowed',
    detail: 'To save a spot, allow location for Baycrumb while you use it.',
    action: 'Open settings',
  },
  approximate: {
    title: 'Location is only approximate',
    detail: 'Your pin could be many streets off. Turn on precise location for Baycrumb.',
    action: 'Open settings',
  },
  off: {
    title: 'Location is switched off',
    detail: 'To save a spot, turn on location services in your phone’s privacy settings.',
    action: 'Open settings',
  },
} as const;

export const walk = {
  status: {
    searching: 'Finding your position',
    satellites: 'Recording your walk while the app is open',
    steps: 'Estimating your walk from your steps',
    paused: 'Recording is paused until the signal returns',
    tooFast: 'Not recording at driving speed',
    notStoring: 'Your walk is not being saved. Your phone’s storage may be full.',
    lost: 'Not recording. Baycrumb cannot tell where you are.',
  },
  paused: 'Recording is paused',
  needsMotion: 'There is no satellite signal here. With motion access, your steps can be followed.',
  needsSensors: 'There is no satellite signal here, and this phone cannot follow your steps.',
  allowMotion: 'Allow motion',
} as const;

export const details = {
  title: 'Note and bay',
  notePlaceholder: 'Near the lifts, by the red pillar',
  bayPlaceholder: 'As on the sign',
  counter: '{{used}} / {{limit}}',
  tooLong_one: 'That is {{count}} character too long.',
  tooLong_other: 'That is {{count}} characters too long.',
  discardQuestion: 'Discard your changes?',
  discardDetail: 'What you typed has not been saved.',
  discard: 'Discard',
  keepEditing: 'Keep editing',

  levelTitle: 'Which level is the car on?',
  levelDown: 'One level down',
  levelUp: 'One level up',
  useMeasured: 'Use measured level ({{level}})',
  clearLevel: 'Clear level',
} as const;

export const photo = {
  label: 'Photo of your spot',
  view: 'View photo',
  missing: 'Photo not found',
  take: 'Take photo',
  torchOn: 'Torch on',
  torchOff: 'Torch off',
  retake: 'Retake',
  use: 'Use photo',
  needed: 'The camera is needed',
  notAllowed: 'Camera is not allowed',
  notAllowedDetail: 'Allow the camera to photograph your spot. Photos stay on this phone.',
  allow: 'Allow camera',
  broken: 'The camera did not start',
  brokenDetail: 'Another app may be using it.',
} as const;
