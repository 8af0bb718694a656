import type { Notifier, Permission } from './notifier';

const unavailable = async (): Promise<Permission> => 'unavailable';
const nothingToDo = async (): Promise<void> => {};

/** A page cannot wake in the morning, so the preview has no notifications. */
export const deviceNotifier: Notifier = {
  permission: unavailable,
  requestPermission: unavailable,
  schedule: nothingToDo,
  cancel: nothingToDo,
  correct: async () => false,
  clear: nothingToDo,
};
