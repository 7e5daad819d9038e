/** In screen points. */
const PLAN_FONT_SIZE = 12;

/** Returns the font size of the plan's labels, in meters. */
export function getPlanTextSize(metersPerPoint: number): number {
  return PLAN_FONT_SIZE * metersPerPoint;
}
