/** Draws the app icons in assets/ from the cross-section mark. */
import { Resvg } from '@resvg/resvg-js';
import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { buildCrossSectionPaths } from '@/components/graphics/cross-section-paths';
import { STANDARD_COLORS as colors } from '@/core/theme/colors';

type IconDefinition = {
  fileName: string;
  pixelSize: number;
  /** The share of the image that the mark covers. */
  scale: number;
  ringCount: number;
  isMonochrome?: boolean;
  background?: string;
};

// Android crops an adaptive icon to the middle 61% at worst.
const ICONS: IconDefinition[] = [
  {
    fileName: 'icon.png',
    pixelSize: 1024,
    scale: 0.8,
    ringCount: 9,
    background: colors.actionFill,
  },
  { fileName: 'adaptive-icon.png', pixelSize: 1024, scale: 0.56, ringCount: 9 },
  {
    fileName: 'monochrome-icon.png',
    pixelSize: 1024,
    scale: 0.56,
    ringCount: 6,
    isMonochrome: true,
  },
  {
    fileName: 'notification-icon.png',
    pixelSize: 96,
    scale: 0.92,
    ringCount: 3,
    isMonochrome: true,
  },
  { fileName: 'splash-icon.png', pixelSize: 1024, scale: 1, ringCount: 18 },
];

function drawIcon({ scale, ringCount, isMonochrome }: IconDefinition): string {
  const { bark, rings } = buildCrossSectionPaths(ringCount);
  const margin = 50 / scale - 50;
  const ringWidth = (isMonochrome ? 15 : 12) / ringCount;
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${-margin} ${-margin} ${100 / scale} ${100 / scale}">
    <g stroke="${isMonochrome ? 'white' : colors.latewood}" fill="none">
      <path d="${bark}" fill="${isMonochrome ? 'none' : colors.earlywood}" stroke-width="${ringWidth + 2.5}"/>
      <path d="${rings}" stroke-width="${ringWidth}"/>
    </g>
  </svg>`;
}

for (const icon of ICONS) {
  const image = new Resvg(drawIcon(icon), {
    background: icon.background ?? 'transparent',
    fitTo: { mode: 'width', value: icon.pixelSize },
  }).render();
  writeFileSync(path.join(__dirname, '../assets', icon.fileName), image.asPng());
}
