/** The sheet's animation and gesture libraries are two fifths of the preview, so they load later. */
import { lazy, Suspense, useEffect, useState, type ComponentType, type ReactElement } from 'react';

import type * as Parts from './SheetBody';

const REHEARSE_AFTER_MS = 200;

const load = (): Promise<typeof Parts> => import('./SheetBody');

let Body: ComponentType<Parts.SheetProps> = lazy(load);

/** Once the verdict is up, draws a sheet out of sight, so that the first real one opens at once. */
export function SheetRehearsal(): ReactElement | null {
  const [parts, setParts] = useState<typeof Parts | null>(null);
  useEffect(() => {
    const rehearse = (loaded: typeof Parts): void => {
      Body = loaded.default;
      setParts(loaded);
    };
    const timer = setTimeout(() => load().then(rehearse, () => {}), REHEARSE_AFTER_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    parts && (
      <div hidden>
        <parts.Drawer onClose={() => {}} />
      </div>
    )
  );
}

export function Sheet(props: Parts.SheetProps): ReactElement {
  const [Loaded] = useState(() => Body);
  return (
    <Suspense>
      <Loaded {...props} />
    </Suspense>
  );
}
