import { lazy, Suspense, useState, type ComponentType, type ReactElement } from 'react';

import type { SheetProps } from './SheetBody';

// The sheet's animation and gesture libraries outweigh the rest of the app, so they load later.
const load = (): Promise<{ default: ComponentType<SheetProps> }> => import('./SheetBody');

let Body: ComponentType<SheetProps> = lazy(load);

/** Call once the verdict is on screen, so that the first sheet opens without a wait. */
export function prepareSheets(): void {
  load().then(
    (module) => (Body = module.default),
    () => {},
  );
}

export function Sheet(props: SheetProps): ReactElement {
  const [Loaded] = useState(() => Body);
  return (
    <Suspense>
      <Loaded {...props} />
    </Suspense>
  );
}
