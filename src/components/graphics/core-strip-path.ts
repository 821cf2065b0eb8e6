const LATEWOOD_SHARE = 0.28;
const MAXIMUM_LATEWOOD_SHARE = 0.55;
const MINIMUM_LATEWOOD_WIDTH = 0.6;
/** Narrower rings are drawn as one, which bounds the path of a sample with thousands of rings. */
const MINIMUM_RING_WIDTH = 0.75;

/** The two ends of a circle's arc within the strip, as SVG coordinates. */
function getArcEnds(centreX: number, radius: number, height: number): [string, string] {
  const halfChord = Math.min(radius, height / 2);
  const x = (centreX + Math.sqrt(radius ** 2 - halfChord ** 2)).toFixed(2);
  const middle = height / 2;
  return [`${x} ${(middle - halfChord).toFixed(2)}`, `${x} ${(middle + halfChord).toFixed(2)}`];
}

/** A band between two concentric arcs that cross the middle of the strip at innerX and outerX. */
export function buildBandPath(
  centreX: number,
  innerX: number,
  outerX: number,
  height: number,
): string {
  const [innerRadius, outerRadius] = [innerX - centreX, outerX - centreX];
  const [outerTop, outerBottom] = getArcEnds(centreX, outerRadius, height);
  const [innerTop, innerBottom] = getArcEnds(centreX, innerRadius, height);
  const [inner, outer] = [innerRadius.toFixed(2), outerRadius.toFixed(2)];
  return `M${outerTop}A${outer} ${outer} 0 0 1 ${outerBottom}L${innerBottom}A${inner} ${inner} 0 0 0 ${innerTop}Z`;
}

/** One path with the latewood band of every ring, oldest on the left. */
export function buildLatewoodPath(
  widthsUm: readonly number[],
  dpPerUm: number,
  centreX: number,
  height: number,
): string {
  let path = '';
  let previousBoundaryX = 0;
  let boundaryX = 0;
  for (const widthUm of widthsUm) {
    boundaryX += widthUm * dpPerUm;
    const ringWidth = boundaryX - previousBoundaryX;
    if (ringWidth < MINIMUM_RING_WIDTH) continue;
    const latewoodWidth = Math.min(
      Math.max(ringWidth * LATEWOOD_SHARE, MINIMUM_LATEWOOD_WIDTH),
      ringWidth * MAXIMUM_LATEWOOD_SHARE,
    );
    path += buildBandPath(centreX, boundaryX - latewoodWidth, boundaryX, height);
    previousBoundaryX = boundaryX;
  }
  return path;
}
