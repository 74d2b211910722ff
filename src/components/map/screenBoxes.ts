export type Pixel = [x: number, y: number];

export type Box = [left: number, top: number, right: number, bottom: number];

export const overlaps = (a: Box, b: Box): boolean => a[0] < b[2] && a[2] > b[0] && a[1] < b[3] && a[3] > b[1];

export const shrunk = ([left, top, right, bottom]: Box, by: number): Box => [
  left + by,
  top + by,
  right - by,
  bottom - by,
];

/** A stretch crosses a box that it comes beside, if the box has corners on both sides of it. */
export function crosses([[ax, ay], [bx, by]]: [Pixel, Pixel], box: Box): boolean {
  if (!overlaps([Math.min(ax, bx), Math.min(ay, by), Math.max(ax, bx), Math.max(ay, by)], box)) return false;
  const [left, top, right, bottom] = box;
  const sideOf = (x: number, y: number) => (bx - ax) * (y - ay) - (by - ay) * (x - ax);
  const sides = [sideOf(left, top), sideOf(right, top), sideOf(left, bottom), sideOf(right, bottom)];
  return Math.min(...sides) <= 0 && Math.max(...sides) >= 0;
}
