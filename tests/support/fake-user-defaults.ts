/** React Native's `Settings`, in memory. It is all that a phone's backup holds of the app. */
export const userDefaults = {
  values: {} as Record<string, string>,
  reset: () => void (userDefaults.values = {}),
};

export default {
  get: (key: string) => userDefaults.values[key],
  set(values: Record<string, string | null>) {
    // A null does not reach the native side.
    for (const [key, value] of Object.entries(values))
      if (value !== null) userDefaults.values[key] = value;
  },
};
