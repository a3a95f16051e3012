/** A wave that settles to a line, inside a circle. */
export const LOGO = {
  size: 96,
  circleRadius: 44,
  strokeWidth: 6,
  wavePath: 'M18 48c5 0 5-20 11-20s6 38 12 38 5-28 10-28 3 13 8 13c3 0 4-3 8-3h11',
} as const;
