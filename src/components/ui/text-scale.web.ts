/** Pixel sizes ignore the browser's text-size setting, so it is applied by hand. */
export const BROWSER_TEXT_SCALE =
  parseFloat(getComputedStyle(document.documentElement).fontSize) / 16;
