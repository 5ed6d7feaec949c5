import { createMemoryDatabase } from '../dev/standIns/memoryDatabase';
import { createPhone } from '../dev/standIns/phone';

/** Answers with `street`, or throws while `isFailing`. */
function createGeocoder() {
  const geocoder = {
    street: 'Harbour Street',
    isFailing: false,
    asked: [],
    async streetAt(place) {
      geocoder.asked.push(place);
      if (geocoder.isFailing) throw new Error('No network');
      return geocoder.street;
    },
  };
  return geocoder;
}

function createCapturingSink() {
  const events = [];
  const crashes = [];
  return {
    events,
    crashes,
    sendUsage: (event) => events.push(event),
    sendCrash: (report) => crashes.push(report),
  };
}

const START = '2027-01-07T14:00:00Z';

/** The dev entry's stand-in phone, on real SQLite and with the two fakes that only tests need. */
export async function createTestPhone(startAt = START) {
  const phone = createPhone(await createMemoryDatabase(), Date.parse(startAt));
  return { ...phone, geocoder: createGeocoder(), analyticsSink: createCapturingSink() };
}

/** Makes statements that match the pattern fail, until the returned function is called. */
export function breakSql(phone, pattern, message = 'disk I/O error') {
  const { sql } = phone.databaseFile;
  const working = { ...sql };
  for (const method of Object.keys(working)) {
    sql[method] = async (source, params) => {
      if (pattern.test(source)) throw new Error(message);
      return working[method](source, params);
    };
  }
  return () => Object.assign(sql, working);
}
