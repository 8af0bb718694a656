/** AsyncStorage in memory, with faults on demand. */
const untouched = () => ({
  items: new Map<string, string>(),
  readsFail: false,
  /** Every write fails once this many more have succeeded. */
  writesLeft: Infinity,
  written: [] as string[],
});

export const disk = { ...untouched(), reset: () => void Object.assign(disk, untouched()) };

function write(change: () => void) {
  if (disk.writesLeft-- <= 0) throw new Error('No space left on device');
  change();
}

export default {
  async getItem(key: string) {
    if (disk.readsFail) throw new Error('Failed to read the manifest');
    return disk.items.get(key) ?? null;
  },
  setItem: async (key: string, value: string) =>
    write(() => {
      disk.items.set(key, value);
      disk.written.push(key);
    }),
  getAllKeys: async () => [...disk.items.keys()],
  multiRemove: async (keys: string[]) => write(() => keys.forEach((key) => disk.items.delete(key))),
};
