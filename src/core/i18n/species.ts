export const speciesStrings = {
  none: 'Choose…',
  other: 'Other species…',
  otherLabel: 'Species name',
};
