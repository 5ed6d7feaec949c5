import { EAST, NORTH, SOUTH, WEST, type Driver } from './Driver';

const TWO_HOURS_S = 2 * 3600;

function parkOnTheStreet(driver: Driver): Driver {
  return driver.getsSignal().stands(4).does({ type: 'save' }).stands(6);
}

export function walkOffWithAGap(driver: Driver): Driver {
  parkOnTheStreet(driver).walks(SOUTH, 40).walks(EAST, 120).walks(NORTH, 45).walks(EAST, 30);
  return driver.does({ type: 'background' }).walks(70, 70).does({ type: 'foreground' }).stands(3);
}

export function walkRoundTheBlock(driver: Driver): Driver {
  return parkOnTheStreet(driver).walks(NORTH, 60).walks(WEST, 36).walks(SOUTH, 60);
}

/** The bay is 80 m east of the ramp. */
export function parkTwoLevelsDown(driver: Driver): Driver {
  driver.getsSignal().stands(4).losesSignal().drives(EAST, 80, { levels: -2 });
  return driver.stands(3).does({ type: 'save' }).stands(6);
}

/** The lift is 30 m north of the bay, and the door to the street 24 m west of the lift. */
export function driveDownAndWalkOut(driver: Driver): Driver {
  parkTwoLevelsDown(driver);
  return driver
    .walks(NORTH, 30)
    .takesLift(2)
    .walks(WEST, 24)
    .stands(3)
    .getsSignal()
    .walks(WEST, 45);
}

/** The lift is 24 m east of the bay, and the door to the street 18 m north of the lift. */
export function openUndergroundAndWalkOut(driver: Driver): Driver {
  driver.does({ type: 'background' }).losesSignal().drives(NORTH, 600, { levels: -3 });
  driver.does({ type: 'foreground' }).stands(1).does({ type: 'save' }).stands(6);
  return driver.walks(EAST, 24).takesLift(3).walks(NORTH, 18).stands(3).getsSignal().stands(3);
}

export function shopForTwoHours(driver: Driver): Driver {
  parkTwoLevelsDown(driver);
  driver.walks(NORTH, 30).takesLift(2).walks(WEST, 24).stands(3);
  return driver.putsPhoneAway(TWO_HOURS_S).stands(6);
}
