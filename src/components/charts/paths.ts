/** SVG path data. A whole series is one path, so a year costs as few elements as a week. */
export type Point = readonly [x: number, y: number];

const at = ([x, y]: Point): string => `${x.toFixed(1)} ${y.toFixed(1)}`;

/** The unbroken stretches of a series. A gap in the data stays a gap in the picture. */
export function stretches<T>(items: readonly (T | null)[]): T[][] {
  const all: T[][] = [[]];
  for (const item of items) {
    if (item === null) all.push([]);
    else all[all.length - 1]?.push(item);
  }
  return all.filter((stretch) => stretch.length > 0);
}

export function linePath(points: readonly Point[]): string {
  return `M${points.map(at).join('L')}`;
}

export function dotPath([x, y]: Point, radius: number): string {
  const arc = `a${radius} ${radius} 0 1 0`;
  return `M${at([x - radius, y])}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0`;
}

export function boxPath([x, y]: Point, width: number, height: number): string {
  return `M${at([x - width / 2, y - height / 2])}h${width}v${height}h${-width}z`;
}
