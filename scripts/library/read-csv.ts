import { readFileSync } from 'node:fs';
import { parse } from 'papaparse';
import * as v from 'valibot';

/** The rows of a CSV file with a header; throws for the first row that does not fit rowSchema. */
export function readCsv<T>(filePath: string, rowSchema: v.GenericSchema<unknown, T>): T[] {
  const { data } = parse(readFileSync(filePath, 'utf8'), { header: true, skipEmptyLines: true });
  return data.map((row, index) => {
    const result = v.safeParse(rowSchema, row);
    if (!result.success) {
      throw new Error(`${filePath}, row ${index + 1}: ${v.summarize(result.issues)}`);
    }
    return result.output;
  });
}
