export const firebaseFile: string | null;
