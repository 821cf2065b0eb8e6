import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const directory = mkdtempSync(join(tmpdir(), 'inspect-file-'));
const filePath = join(directory, 'widths.csv');

function inspectFile(...options: string[]) {
  const scriptArguments = ['--import', 'tsx', 'scripts/inspect-file.ts', filePath, ...options];
  return spawnSync(process.execPath, scriptArguments, { encoding: 'utf8' });
}

beforeAll(() => writeFileSync(filePath, 'year,A\n1950,1.5\n1951,NA\n1952,2.01\n'));
afterAll(() => rmSync(directory, { recursive: true }));

test('prints the widths in micrometres, with null for a gap year', () => {
  expect(inspectFile('--unit', 'mm').stdout).toBe(
    '{"format":"csv","series":[{"id":"A","widthsUm":[1500,null,2010]}],"errors":[]}\n',
  );
});

test('reports a series without a unit instead of guessing one', () => {
  expect(inspectFile().stdout).toBe(
    '{"format":"csv","series":[],"errors":[{"lineNumber":2,"code":"unitRequired"}]}\n',
  );
});

test('refuses an unknown unit', () => {
  expect(inspectFile('--unit', 'inch')).toMatchObject({
    status: 2,
    stderr: '--unit must be one of µm, 0.01mm, mm, got inch\n',
  });
});
