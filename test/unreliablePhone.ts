const AT_RISK = {
  photos: ['keep', 'names', 'remove', 'discardShots', 'clearCache'],
  notifier: ['schedule', 'cancel', 'ids'],
  geocoder: ['streetAt'],
  surfaces: ['publish'],
};

/**
 * One run of the app's process on a phone. Each call meets the next fate: 'fail', or a delay in
 * milliseconds. After `kill`, no call does anything or ever returns.
 */
export function unreliablePhone(phone, nextFate) {
  let isAlive = true;

  function risk(service, methods) {
    const risky = { ...service };
    for (const method of methods) {
      risky[method] = async (...args) => {
        // SQLite's own ROLLBACK cannot fail while a transaction is open.
        const fate = args[0] === 'ROLLBACK' ? 0 : nextFate();
        if (fate > 0) await new Promise((resume) => phone.clock.after(fate, resume));
        if (!isAlive) return new Promise(() => {});
        if (fate === 'fail') throw new Error(`${method} failed`);
        return service[method](...args);
      };
    }
    return risky;
  }

  const { sql } = phone.databaseFile;
  const services = Object.entries(AT_RISK).map(([name, methods]) => [
    name,
    risk(phone[name], methods),
  ]);
  return {
    ...phone,
    ...Object.fromEntries(services),
    databaseFile: { open: async () => risk(sql, Object.keys(sql)) },
    kill() {
      isAlive = false;
      // A kill loses the open transaction, if there is one.
      sql.execAsync('ROLLBACK').catch(() => {});
    },
  };
}
