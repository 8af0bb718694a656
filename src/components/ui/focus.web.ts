/** Moves the keyboard and a screen reader to a text, without making it look like a control. */
export function focusOn(text: HTMLElement): void {
  text.tabIndex = -1;
  text.style.outline = 'none';
  text.focus({ preventScroll: true });
}
