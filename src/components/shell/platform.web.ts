export { PREVIEW_PARTS as platform } from '@/preview/preview-parts';
