'worklet';

/** A complex vector whose length is a power of two. */
export type ComplexVector = { real: Float64Array; imaginary: Float64Array };

export function createComplexVector(size: number): ComplexVector {
  return { real: new Float64Array(size), imaginary: new Float64Array(size) };
}

/** The first half of the size-th roots of unity, clockwise. */
export function computeTwiddleFactors(size: number): ComplexVector {
  const twiddles = createComplexVector(size / 2);
  for (let index = 0; index < size / 2; index++) {
    const angle = (-2 * Math.PI * index) / size;
    twiddles.real[index] = Math.cos(angle);
    twiddles.imaginary[index] = Math.sin(angle);
  }
  return twiddles;
}

/**
 * The discrete Fourier transform in place, by decimation in frequency. The spectrum is left in
 * bit-reversed order: a pointwise product ignores the order, and transformBackward expects it.
 */
export function transformForward(vector: ComplexVector, twiddles: ComplexVector): void {
  const { real, imaginary } = vector;
  const size = real.length;
  for (let span = size; span > 1; span >>= 1) {
    const half = span >> 1;
    const stride = size / span;
    for (let offset = 0; offset < half; offset++) {
      const cosine = twiddles.real[offset * stride]!;
      const sine = twiddles.imaginary[offset * stride]!;
      for (let low = offset; low < size; low += span) {
        const high = low + half;
        const lowReal = real[low]!;
        const lowImaginary = imaginary[low]!;
        const highReal = real[high]!;
        const highImaginary = imaginary[high]!;
        const differenceReal = lowReal - highReal;
        const differenceImaginary = lowImaginary - highImaginary;
        real[low] = lowReal + highReal;
        imaginary[low] = lowImaginary + highImaginary;
        real[high] = differenceReal * cosine - differenceImaginary * sine;
        imaginary[high] = differenceReal * sine + differenceImaginary * cosine;
      }
    }
  }
}

/** Inverts transformForward in place, by decimation in time, leaving a factor of the size. */
export function transformBackward(vector: ComplexVector, twiddles: ComplexVector): void {
  const { real, imaginary } = vector;
  const size = real.length;
  for (let span = 2; span <= size; span <<= 1) {
    const half = span >> 1;
    const stride = size / span;
    for (let offset = 0; offset < half; offset++) {
      const cosine = twiddles.real[offset * stride]!;
      const sine = twiddles.imaginary[offset * stride]!;
      for (let low = offset; low < size; low += span) {
        const high = low + half;
        const highReal = real[high]!;
        const highImaginary = imaginary[high]!;
        const rotatedReal = highReal * cosine + highImaginary * sine;
        const rotatedImaginary = highImaginary * cosine - highReal * sine;
        const lowReal = real[low]!;
        const lowImaginary = imaginary[low]!;
        real[low] = lowReal + rotatedReal;
        imaginary[low] = lowImaginary + rotatedImaginary;
        real[high] = lowReal - rotatedReal;
        imaginary[high] = lowImaginary - rotatedImaginary;
      }
    }
  }
}
