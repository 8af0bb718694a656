/** iOS scales text by itself, so there is nothing to add. */
export const BROWSER_TEXT_SCALE = 1;
