import { lazy, Suspense, useEffect, useState, type ReactElement } from 'react';

import { closeSheet, useSheet } from './sheet';

const SheetModal = lazy(() => import('./SheetModal'));

const LOAD_AFTER_MS = 500;

/** The sheet's animation and gesture libraries are two fifths of the page, so they load after the verdict. */
export function SheetHost(): ReactElement | null {
  const asked = useSheet(({ openings }) => openings > 0);
  const open = useSheet(({ sheet }) => sheet !== null);
  const [due, setDue] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setDue(true), LOAD_AFTER_MS);
    return () => clearTimeout(timer);
  }, []);
  useEffect(() => {
    if (!open) return undefined;
    const onKey = ({ key }: KeyboardEvent): void => void (key === 'Escape' && closeSheet());
    document.addEventListener('keydown', onKey);
    window.addEventListener('popstate', closeSheet);
    return () => {
      document.removeEventListener('keydown', onKey);
      window.removeEventListener('popstate', closeSheet);
    };
  }, [open]);
  return asked || due ? (
    <Suspense>
      <SheetModal />
    </Suspense>
  ) : null;
}
