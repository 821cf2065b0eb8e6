import * as v from 'valibot';

export const integerSchema = v.pipe(v.number(), v.safeInteger());
export const latitudeSchema = v.pipe(v.number(), v.minValue(-90), v.maxValue(90));
export const longitudeSchema = v.pipe(v.number(), v.minValue(-180), v.maxValue(180));

/** Checks a whole array in one pass; a schema for each of millions of elements is too slow. */
export function createArraySchema<T>(
  isElement: (element: unknown) => boolean,
  message?: string,
): v.GenericSchema<T[]> {
  return v.custom<T[]>((input) => Array.isArray(input) && input.every(isElement), message);
}
