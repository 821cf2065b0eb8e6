import type { ReactElement } from 'react';

import type { Option } from '@/components/controls/PickerTrigger';
import { SelectField } from '@/components/controls/SelectField';
import { commonStrings } from '@/core/i18n/common';
import { importStrings as strings } from '@/core/i18n/import';
import { WIDTH_UNITS, type WidthUnit } from '@/domain/units';

type UnitFieldProps = {
  label: string;
  /** Null for no unit; undefined when the series have different units. */
  value: WidthUnit | null | undefined;
  onChange: (unit: WidthUnit) => void;
  hint?: string | undefined;
  error?: string | undefined;
};

const UNIT_OPTIONS = WIDTH_UNITS.map((unit) => ({ value: unit, label: commonStrings.units[unit] }));

export function UnitField({ value, onChange, ...fieldProps }: UnitFieldProps): ReactElement {
  const emptyOption: Option<''> = {
    value: '',
    label: value === null ? strings.chooseUnit : strings.unitPerSeries,
  };
  return (
    <SelectField<WidthUnit | ''>
      {...fieldProps}
      options={value ? UNIT_OPTIONS : [emptyOption, ...UNIT_OPTIONS]}
      value={value ?? ''}
      onChange={(unit) => unit !== '' && onChange(unit)}
    />
  );
}
