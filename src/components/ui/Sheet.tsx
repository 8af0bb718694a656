export { default as Sheet } from './SheetBody';

/** The phone's bundle is one file, so there is nothing to fetch ahead. */
export function prepareSheets(): void {}
