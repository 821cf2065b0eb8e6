'worklet';

/** A complex vector whose length is a power of two. */
export type ComplexVector = { real: Float64Array; imaginary: Float64Array };

export function createComplexVector(size: number): ComplexVector {
  return { real: new Float64Array(size), imaginary: new Float64Array(size) };
}

/** The size-th roots of unity, clockwise. */
export function computeTwiddleFactors(size: number): ComplexVector {
  const twiddles = createComplexVector(size);
  for (let index = 0; index < size; index++) {
    const angle = (-2 * Math.PI * index) / size;
    twiddles.real[index] = Math.cos(angle);
    twiddles.imaginary[index] = Math.sin(angle);
  }
  return twiddles;
}

/** The radix-2 stage that a size of 2 · 4ⁿ needs; it is the same in both directions. */
function combinePairs(values: Float64Array): void {
  const size = values.length;
  for (let index = 0; index < size; index += 2) {
    const first = values[index]!;
    const second = values[index + 1]!;
    values[index] = first + second;
    values[index + 1] = first - second;
  }
}

/** One radix-4 stage of decimation in frequency, on blocks of span values. */
function splitBlocks(
  { real, imaginary }: ComplexVector,
  twiddles: ComplexVector,
  span: number,
): void {
  const size = real.length;
  const quarter = span >> 2;
  for (let offset = 0; offset < quarter; offset++) {
    const step = offset * (size / span);
    const cos1 = twiddles.real[step]!;
    const sin1 = twiddles.imaginary[step]!;
    const cos2 = twiddles.real[2 * step]!;
    const sin2 = twiddles.imaginary[2 * step]!;
    const cos3 = twiddles.real[3 * step]!;
    const sin3 = twiddles.imaginary[3 * step]!;
    for (let i0 = offset; i0 < size; i0 += span) {
      const i1 = i0 + quarter;
      const i2 = i1 + quarter;
      const i3 = i2 + quarter;
      const evenSumReal = real[i0]! + real[i2]!;
      const evenSumImaginary = imaginary[i0]! + imaginary[i2]!;
      const oddSumReal = real[i1]! + real[i3]!;
      const oddSumImaginary = imaginary[i1]! + imaginary[i3]!;
      const evenReal = real[i0]! - real[i2]!;
      const evenImaginary = imaginary[i0]! - imaginary[i2]!;
      // The odd difference, multiplied by −i.
      const oddReal = imaginary[i1]! - imaginary[i3]!;
      const oddImaginary = real[i3]! - real[i1]!;
      real[i0] = evenSumReal + oddSumReal;
      imaginary[i0] = evenSumImaginary + oddSumImaginary;
      let x = evenSumReal - oddSumReal;
      let y = evenSumImaginary - oddSumImaginary;
      real[i1] = x * cos2 - y * sin2;
      imaginary[i1] = x * sin2 + y * cos2;
      x = evenReal + oddReal;
      y = evenImaginary + oddImaginary;
      real[i2] = x * cos1 - y * sin1;
      imaginary[i2] = x * sin1 + y * cos1;
      x = evenReal - oddReal;
      y = evenImaginary - oddImaginary;
      real[i3] = x * cos3 - y * sin3;
      imaginary[i3] = x * sin3 + y * cos3;
    }
  }
}

/** Inverts splitBlocks, leaving a factor of 4. */
function mergeBlocks(
  { real, imaginary }: ComplexVector,
  twiddles: ComplexVector,
  span: number,
): void {
  const size = real.length;
  const quarter = span >> 2;
  for (let offset = 0; offset < quarter; offset++) {
    const step = offset * (size / span);
    const cos1 = twiddles.real[step]!;
    const sin1 = twiddles.imaginary[step]!;
    const cos2 = twiddles.real[2 * step]!;
    const sin2 = twiddles.imaginary[2 * step]!;
    const cos3 = twiddles.real[3 * step]!;
    const sin3 = twiddles.imaginary[3 * step]!;
    for (let i0 = offset; i0 < size; i0 += span) {
      const i1 = i0 + quarter;
      const i2 = i1 + quarter;
      const i3 = i2 + quarter;
      const real1 = real[i1]! * cos2 + imaginary[i1]! * sin2;
      const imaginary1 = imaginary[i1]! * cos2 - real[i1]! * sin2;
      const real2 = real[i2]! * cos1 + imaginary[i2]! * sin1;
      const imaginary2 = imaginary[i2]! * cos1 - real[i2]! * sin1;
      const real3 = real[i3]! * cos3 + imaginary[i3]! * sin3;
      const imaginary3 = imaginary[i3]! * cos3 - real[i3]! * sin3;
      const sumReal = real[i0]! + real1;
      const sumImaginary = imaginary[i0]! + imaginary1;
      const differenceReal = real[i0]! - real1;
      const differenceImaginary = imaginary[i0]! - imaginary1;
      real[i0] = sumReal + real2 + real3;
      imaginary[i0] = sumImaginary + imaginary2 + imaginary3;
      real[i1] = differenceReal - imaginary2 + imaginary3;
      imaginary[i1] = differenceImaginary + real2 - real3;
      real[i2] = sumReal - real2 - real3;
      imaginary[i2] = sumImaginary - imaginary2 - imaginary3;
      real[i3] = differenceReal + imaginary2 - imaginary3;
      imaginary[i3] = differenceImaginary - real2 + real3;
    }
  }
}

/**
 * The discrete Fourier transform in place. The spectrum is left in bit-reversed order: a pointwise
 * product ignores the order, and transformBackward expects it.
 */
export function transformForward(vector: ComplexVector, twiddles: ComplexVector): void {
  let span = vector.real.length;
  for (; span >= 4; span >>= 2) splitBlocks(vector, twiddles, span);
  if (span === 2) [vector.real, vector.imaginary].forEach(combinePairs);
}

/** Inverts transformForward in place, leaving a factor of the size. */
export function transformBackward(vector: ComplexVector, twiddles: ComplexVector): void {
  const size = vector.real.length;
  const hasPairStage = Math.round(Math.log2(size)) % 2 === 1;
  if (hasPairStage) [vector.real, vector.imaginary].forEach(combinePairs);
  for (let span = hasPairStage ? 8 : 4; span <= size; span <<= 2)
    mergeBlocks(vector, twiddles, span);
}
