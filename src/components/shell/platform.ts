export { PHONE_PARTS as platform } from './platform-parts';
