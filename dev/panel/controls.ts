import type { LocationAccess } from '@/domain/access';
import { MINUTE_MS } from '@/domain/time';
import type { Sql } from '@/services/database/sql';
import { readAllAccess } from '@/store/device/access';
import { addSampleHistory } from '../sampleHistory';
import { EAST, NORTH, SOUTH } from '../scenarios/Driver';
import * as journeys from '../scenarios/journeys';
import type { StandInPermission } from '../standIns/permission';
import StreetMap from '../standIns/StreetMap';
import type { Player } from './Player';

export type Control = { label: string; isOn?: boolean; press(): void };

export type ControlGroup = { title: string; controls: Control[] };

const STROLL = [
  { bearingDeg: SOUTH, metres: 30 },
  { bearingDeg: EAST, metres: 75 },
  { bearingDeg: NORTH, metres: 45 },
];

/** Every button of the panel, as things stand now. */
export function controlGroups(player: Player): ControlGroup[] {
  return [
    moving(player),
    scenarios(player),
    time(player),
    phoneState(player),
    ...permissions(player),
  ];
}

function moving(player: Player): ControlGroup {
  const stroll = (legs: typeof STROLL, turnedDeg: number): void =>
    player.direct((driver) =>
      legs.forEach((leg) => driver.walks(leg.bearingDeg + turnedDeg, leg.metres)),
    );
  const ride = (levels: number): void =>
    player.direct((driver) => driver.losesSignal().takesLift(levels));
  return {
    title: 'Driver',
    controls: [
      { label: 'Walk away', press: () => stroll(STROLL, 0) },
      { label: 'Walk back', press: () => stroll([...STROLL].reverse(), 180) },
      {
        label: 'Drive across town',
        press: () => player.direct((driver) => driver.drives(EAST, 900, { speedMps: 13 })),
      },
      { label: 'Lift down', press: () => ride(-1) },
      { label: 'Lift up', press: () => ride(1) },
    ],
  };
}

function scenarios(player: Player): ControlGroup {
  return {
    title: 'Scenarios',
    controls: [
      { label: 'Street, with a gap', press: () => player.direct(journeys.walkOffWithAGap) },
      { label: 'Round the block', press: () => player.direct(journeys.walkRoundTheBlock) },
      { label: 'Drive down, walk out', press: () => player.direct(journeys.driveDownAndWalkOut) },
      {
        label: 'Opened on level −3',
        press: () => player.direct(journeys.openUndergroundAndWalkOut),
      },
      { label: 'Two hours in the shops', press: () => player.direct(journeys.shopForTwoHours) },
    ],
  };
}

function time(player: Player): ControlGroup {
  const { clock } = player.stage.phone;
  const jumps = [1, 15, 60].map((minutes) => ({
    label: `+${minutes} min`,
    press: () => clock.advanceTo(clock.now() + minutes * MINUTE_MS),
  }));
  const speeds = [1, 10, 50].map((speed) => ({
    label: `Move at ${speed}×`,
    isOn: player.speed === speed,
    press: () => (player.speed = speed),
  }));
  return { title: 'Clock', controls: [...jumps, ...speeds] };
}

function phoneState(player: Player): ControlGroup {
  const { driver, stage, views } = player;
  const { phone } = stage;
  const { foreground, online, sensors } = phone;

  const missingSensors = (['barometer', 'compass'] as const).map((sensor) => ({
    label: `No ${sensor}`,
    isOn: !sensors.fitted[sensor],
    press() {
      sensors.fitted[sensor] = !sensors.fitted[sensor];
      stage.relaunch();
    },
  }));

  async function changeDatabase(change: (sql: Sql) => Promise<void>): Promise<void> {
    await stage.runtime.toolkit.database.inTurn(change);
    stage.relaunch();
  }

  return {
    title: 'Phone',
    controls: [
      {
        label: 'In background',
        isOn: !foreground.value,
        press: () => foreground.set(!foreground.value),
      },
      {
        label: 'No signal',
        isOn: !driver.hasSignal,
        press: () => (driver.hasSignal = !driver.hasSignal),
      },
      { label: 'No network', isOn: !online.value, press: () => online.set(!online.value) },
      ...missingSensors,
      {
        label: 'Street map',
        isOn: views.StreetMap !== null,
        press: () => (player.views = { ...views, StreetMap: views.StreetMap ? null : StreetMap }),
      },
      { label: 'Relaunch', press: () => stage.relaunch() },
      {
        label: 'Database from a newer app',
        press: () => void changeDatabase((sql) => sql.execAsync('PRAGMA user_version = 99')),
      },
      {
        label: 'Add sample history',
        press: () => void changeDatabase((sql) => addSampleHistory(sql, phone, 40)),
      },
      ...['baycrumb://save', 'baycrumb://find'].map((url) => ({
        label: url,
        press: () => phone.openLink(url),
      })),
    ],
  };
}

function permissions({ stage }: Player): ControlGroup[] {
  const { camera, exactAlarms, location, notifier, sensors } = stage.phone;

  function group<Status extends LocationAccess>(
    title: string,
    { permission }: StandInPermission<Status>,
    statuses: Status[],
  ): ControlGroup {
    const controls = statuses.map((status) => ({
      label: status,
      isOn: permission.status === status,
      press() {
        permission.status = status;
        void stage.runtime.store.dispatch(readAllAccess());
      },
    }));
    return { title, controls };
  }

  return [
    group('Location', location, ['granted', 'unasked', 'blocked', 'approximate', 'off']),
    group('Motion', sensors, ['granted', 'unasked', 'blocked']),
    group('Camera', camera, ['granted', 'unasked', 'blocked']),
    group('Notifications', notifier, ['granted', 'unasked', 'blocked']),
    group('Exact alarms', exactAlarms, ['granted', 'blocked']),
  ];
}
