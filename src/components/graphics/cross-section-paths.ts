const POINT_COUNT = 72;
const PITH = { x: 45, y: 54 };
const BARK_RADIUS = 45;

/** `fraction` is 0 at the pith and 1 at the bark. Rings grow less round and less eccentric. */
function buildRingPath(fraction: number): string {
  const centreX = PITH.x + (50 - PITH.x) * fraction;
  const centreY = PITH.y + (50 - PITH.y) * fraction;
  const points = Array.from({ length: POINT_COUNT }, (_, index) => {
    const angle = (2 * Math.PI * index) / POINT_COUNT;
    const distortion = 0.025 * Math.sin(3 * angle + 1) + 0.014 * fraction * Math.sin(7 * angle);
    const radius = BARK_RADIUS * fraction * (1 + distortion);
    const x = centreX + radius * Math.cos(angle);
    const y = centreY + radius * Math.sin(angle);
    return `${x.toFixed(2)} ${y.toFixed(2)}`;
  });
  return `M${points.join('L')}Z`;
}

/** The Latewood mark, a trunk cross-section, in a 100 × 100 view box. */
export function buildCrossSectionPaths(ringCount: number): { bark: string; rings: string } {
  const rings = Array.from({ length: ringCount }, (_, index) => {
    const position = index + 0.6 + 0.22 * Math.sin(index * 1.9) + 0.3 * Math.sin(index * 0.6);
    return buildRingPath(position / (ringCount + 0.6));
  });
  return { bark: buildRingPath(1), rings: rings.join('') };
}
