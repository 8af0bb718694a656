/** A phone shows only the runner's own data, so it has no preview controls. */
export function PreviewBanner(_: { full?: boolean }): null {
  return null;
}
