export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export type Rect = Point & Size;

export interface Circle extends Point {
  radius: number;
}

export const clamp = (value: number, min: number, max: number) =>
  Math.min(Math.max(value, min), max);

export const distance = (a: Point, b: Point) =>
  Math.hypot(a.x - b.x, a.y - b.y);

export const moved = (from: Point, direction: Point, by: number): Point => ({
  x: from.x + direction.x * by,
  y: from.y + direction.y * by,
});

/** The style that lays a round view over a circle. */
export const boxAround = ({ x, y, radius }: Circle) => ({
  left: x - radius,
  top: y - radius,
  width: radius * 2,
  height: radius * 2,
  borderRadius: radius,
});

/** Moves a circle the least that brings all of it inside `area`. */
export const keptInside = ({ x, y, radius }: Circle, area: Rect): Circle => ({
  x: clamp(x, area.x + radius, area.x + area.width - radius),
  y: clamp(y, area.y + radius, area.y + area.height - radius),
  radius,
});
