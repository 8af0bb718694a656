/** The app's one bottom sheet. `SheetHost` draws it, above the tab bar. */
import type { ReactElement } from 'react';
import { create } from 'zustand';

export interface Sheet {
  title: string;
  testID: string;
  /** It reads what it shows from the store, so that it stays current while open. */
  content: ReactElement;
}

export const useSheet = create<{ sheet: Sheet | null; openings: number }>(() => ({
  sheet: null,
  openings: 0,
}));

export function openSheet(sheet: Sheet): void {
  useSheet.setState(({ openings }) => ({ sheet, openings: openings + 1 }));
}

export function closeSheet(): void {
  useSheet.setState({ sheet: null });
}
