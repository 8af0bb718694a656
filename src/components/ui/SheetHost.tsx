export { default as SheetHost } from './SheetModal';
