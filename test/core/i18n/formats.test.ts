import { describeParseProblem, describeWriteProblem } from '@/core/i18n/formats';

const LOCATION = { lineNumber: 4, seriesId: 'A' };

test('tells what to do with a spreadsheet', () => {
  expect(describeParseProblem({ code: 'binaryFile', kind: 'spreadsheet', ...LOCATION })).toBe(
    'This is a spreadsheet or an office document. Save the sheet as CSV, or copy the cells and paste them here.',
  );
});

test('shortens a long quotation from the file', () => {
  expect(describeParseProblem({ code: 'invalidWidth', token: 'x'.repeat(99), ...LOCATION })).toBe(
    `“${'x'.repeat(40)}…” is not a number. Correct it in the file.`,
  );
});

test('names both IDs when Tucson changes one', () => {
  expect(describeWriteProblem({ code: 'changedId', seriesId: 'A 1', writtenId: 'A_1' })).toBe(
    'A 1 is written as A_1, because Tucson IDs have at most 8 plain characters.',
  );
});
