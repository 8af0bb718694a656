import { useEffect, useState } from 'react';

import { useApp } from '@/state/instance';
import { readPreview, type Preview } from './preview-record';

export function useShowsExport(): boolean {
  return useApp(({ source }) => source?.name.startsWith('export') ?? false);
}

/** Null until it has been read. */
export function usePreview(): Preview | null {
  const source = useApp((state) => state.source);
  const [preview, setPreview] = useState<Preview | null>(null);
  useEffect(() => void readPreview().then(setPreview, () => {}), [source]);
  return preview;
}
