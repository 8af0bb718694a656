export { default as Sheet } from './SheetBody';

/** The phone's bundle is one file of bytecode, so there is nothing to fetch or compile ahead. */
export function SheetRehearsal(): null {
  return null;
}
