export { openDataSource } from '@/preview/data-source';
