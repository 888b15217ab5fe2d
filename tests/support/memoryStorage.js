// AsyncStorage in memory, with Android's limits, and faults to order.
const READABLE_BYTES = 2 * 1024 * 1024;
const IOS_INLINE_LENGTH = 1024;

const bytesOf = (text) => new TextEncoder().encode(text).length;

export const disk = {
  reset(entries = {}) {
    this.values = new Map(
      Object.entries(entries).map(([key, value]) => [
        key,
        typeof value === 'string' || value === null ? value : JSON.stringify(value),
      ]),
    );
    // The size that plugins/withRoomForHistory.js asks for.
    this.capacity = 256 * 1024 * 1024;
    this.heal();
  },

  heal() {
    this.calls = [];
    // Given each call and its number: 'before' fails it, 'after' fails it once it has taken effect.
    // 'inside' is a kill on iOS, between deleting a large value's file and rewriting the manifest.
    this.fault = () => null;
    // Awaited before each call.
    this.gate = null;
  },

  failOn(method, key) {
    this.fault = (call) =>
      call.method === method && (key === undefined || call.key === key) && 'before';
  },

  /** Android's database won't open, so AsyncStorageModule.java answers every call with an error. */
  failToOpen() {
    this.fault = () => 'before';
  },

  read(key) {
    return JSON.parse(this.values.get(key) ?? 'null');
  },

  get used() {
    return [...this.values.values()].reduce((sum, text) => sum + (text?.length ?? 0), 0);
  },

  keys() {
    return [...this.values.keys()].sort();
  },

  snapshot() {
    return Object.fromEntries(this.values);
  },

  get writes() {
    return this.calls.filter(({ method }) => method === 'setItem' || method === 'removeItem');
  },
};
disk.reset();

async function perform(call, effect) {
  if (disk.gate) await disk.gate;
  const fault = disk.fault(call, disk.calls.push(call) - 1);
  if (fault === 'before') throw new Error(`${call.method} failed`);
  if (fault === 'inside') {
    const deletesFile = call.method === 'removeItem' || call.length <= IOS_INLINE_LENGTH;
    if (deletesFile && disk.values.get(call.key)?.length > IOS_INLINE_LENGTH)
      disk.values.set(call.key, null);
    throw new Error(`killed inside ${call.method}`);
  }
  const result = effect();
  if (fault === 'after') throw new Error(`${call.method} failed`);
  return result;
}

const storage = {
  getAllKeys: () => perform({ method: 'getAllKeys' }, () => disk.keys()),

  getItem: (key) =>
    perform({ method: 'getItem', key }, () => {
      // The library gives null for an empty text too.
      const value = disk.values.get(key) || null;
      if (value && bytesOf(value) > READABLE_BYTES)
        throw new Error('Row too big to fit into CursorWindow');
      return value;
    }),

  setItem: (key, value) =>
    perform({ method: 'setItem', key, length: value.length, bytes: bytesOf(value) }, () => {
      // Both phones keep the old value until the new one is written, so even a shorter one needs room.
      if (disk.used + value.length > disk.capacity) throw new Error('database or disk is full');
      disk.values.set(key, value);
    }),

  removeItem: (key) => perform({ method: 'removeItem', key }, () => void disk.values.delete(key)),
};

export default storage;
