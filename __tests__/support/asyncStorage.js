// AsyncStorage in memory, able to fail as the real one does.
const fail = (why) => {
  throw new Error(`AsyncStorage: ${why}`);
};

export const disk = {
  reset() {
    Object.assign(disk, {
      values: new Map(),
      calls: 0,
      reads: [],
      largest: 0,
      readLimit: 1024 * 1024,
      capacity: Infinity,
      delay: null,
    });
    disk.heal();
  },
  /** A new process: passing faults are gone. */
  heal() {
    Object.assign(disk, {
      writeFault: null,
      readFault: null,
      removeFault: null,
      openFails: false,
      dead: false,
      forgotten: new Set(),
    });
  },
  /** `how` is refuse, half (some pairs land), shows (all land, yet it reports failure) or die. */
  failWrite(how, after = 0, times = 1) {
    disk.writeFault = { how, after, times };
  },
  /** `how` is error, errorThenNull or garbage, for keys that hold `match`. */
  failReads(how, match = '') {
    disk.readFault = { how, match };
  },
  /** `how` is refuse, or die with half of the keys removed. */
  failRemoves(how) {
    disk.removeFault = how;
  },
  /** Android's library answers a failed open by deleting the database, and reports nothing. */
  failNextOpen() {
    disk.openFails = true;
  },
  keysWith: (match) => [...disk.values.keys()].filter((key) => key.includes(match)),
  size: () => [...disk.values.values()].reduce((total, value) => total + value.length, 0),
};
disk.reset();

async function enter() {
  disk.calls += 1;
  if (disk.delay) await disk.delay();
  if (disk.dead) fail('the app has died');
  if (disk.openFails) disk.values.clear();
  disk.openFails = false;
}

export const AsyncStorage = {
  async getItem(key) {
    await enter();
    disk.reads.push(key);
    const value = disk.forgotten.has(key) ? null : (disk.values.get(key) ?? null);
    const how = value !== null && key.includes(disk.readFault?.match) && disk.readFault.how;
    if (how === 'garbage') return '\u0000\u0007{not json';
    if (how === 'errorThenNull') disk.forgotten.add(key);
    if (how) fail('read failed');
    if (value !== null && Buffer.byteLength(value) > disk.readLimit) fail('row too big');
    return value;
  },

  async multiSet(pairs) {
    await enter();
    const fault = disk.writeFault;
    const how = fault && (fault.after -= 1) < 0 && (fault.times -= 1) >= 0 && fault.how;
    const added = pairs.reduce((total, [, value]) => total + value.length, 0);
    if (how === 'refuse') fail('write refused');
    if (disk.capacity < Infinity && disk.size() + added > disk.capacity)
      fail('database or disk is full (code 13 SQLITE_FULL)');
    for (const [key, value] of how === 'half' || how === 'die'
      ? pairs.slice(0, pairs.length >> 1)
      : pairs) {
      disk.values.set(key, value);
      disk.forgotten.delete(key);
      disk.largest = Math.max(disk.largest, Buffer.byteLength(value));
    }
    disk.dead = how === 'die';
    if (how) fail('write failed');
  },

  async multiRemove(keys) {
    await enter();
    if (disk.removeFault === 'refuse') fail('remove refused');
    disk.dead = disk.removeFault === 'die';
    for (const key of disk.dead ? keys.slice(0, keys.length >> 1) : keys) disk.values.delete(key);
    if (disk.dead) fail('the app has died');
  },

  async getAllKeys() {
    await enter();
    return [...disk.values.keys()].filter((key) => !disk.forgotten.has(key));
  },
};
