import { commonStrings } from '@/core/i18n/common';
import { type Region, REGIONS } from '@/domain/region';

import type { Option } from '../controls/PickerTrigger';

export const REGION_OPTIONS: readonly Option<Region>[] = REGIONS.map((value) => ({
  value,
  label: commonStrings.regions[value],
}));
