/** expo-background-fetch and expo-task-manager, as far as the app uses them. */
export const background = {
  /** The Background App Refresh switch. */
  allowed: true,
  /** Defined once, as the bundle loads. */
  task: null as null | (() => Promise<number>),
  options: null as unknown,
  reset: () => void (background.allowed = true),
};

export const BackgroundFetchResult = { NoData: 1, NewData: 2, Failed: 3 };
export const BackgroundFetchStatus = { Denied: 1, Restricted: 2, Available: 3 };

export const getStatusAsync = async () =>
  BackgroundFetchStatus[background.allowed ? 'Available' : 'Denied'];
export const defineTask = (_: string, task: any) => void (background.task = task);
export const registerTaskAsync = async (_: string, options: unknown) =>
  void (background.options = options);
