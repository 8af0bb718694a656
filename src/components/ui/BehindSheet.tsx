/** On iOS, the sheet's modal flag keeps VoiceOver off the screens. */
export { Fragment as BehindSheet } from 'react';
