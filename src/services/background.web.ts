/** A page runs only while it is open, and has no switch for this. */
export const refreshInBackground = async (_refresh: () => Promise<boolean>): Promise<void> => {};
export const backgroundRefreshIsOn = async (): Promise<boolean> => true;
