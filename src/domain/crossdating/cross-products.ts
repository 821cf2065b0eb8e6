'worklet';

import {
  type ComplexVector,
  computeTwiddleFactors,
  createComplexVector,
  transformBackward,
  transformForward,
} from './fft';

/** buffer is reused for every master of one transform size. */
type Kernel = { twiddles: ComplexVector; spectrum: ComplexVector; buffer: ComplexVector };

/** Element k sums sample · master with the last sample value placed on master index k. */
export type CrossProducts = (master: Float64Array) => Float64Array;

/** The spectrum of the reversed sample, divided by size to cancel the inverse transform's factor. */
function createKernel(sample: Float64Array, size: number): Kernel {
  const twiddles = computeTwiddleFactors(size);
  const spectrum = createComplexVector(size);
  spectrum.real.set(sample.map((value) => value / size).reverse());
  transformForward(spectrum, twiddles);
  return { twiddles, spectrum, buffer: createComplexVector(size) };
}

function convolveInPlace(vector: ComplexVector, kernel: Kernel): void {
  const { real, imaginary } = vector;
  const { real: kernelReal, imaginary: kernelImaginary } = kernel.spectrum;
  const size = real.length;
  transformForward(vector, kernel.twiddles);
  for (let index = 0; index < size; index++) {
    const a = real[index]!;
    const b = imaginary[index]!;
    const c = kernelReal[index]!;
    const d = kernelImaginary[index]!;
    real[index] = a * c - b * d;
    imaginary[index] = a * d + b * c;
  }
  transformBackward(vector, kernel.twiddles);
}

/**
 * Returns a function that slides the sample along a master by fast convolution. The two halves of
 * the master are the real and the imaginary part of one transform, which halves its size.
 */
export function createCrossProducts(sample: Float64Array): CrossProducts {
  const tailLength = sample.length - 1;
  const kernelsBySize = new Map<number, Kernel>();
  return (master) => {
    const splitIndex = Math.ceil(master.length / 2);
    let size = 2;
    while (size < splitIndex + tailLength) size *= 2;
    const kernel = kernelsBySize.get(size) ?? createKernel(sample, size);
    kernelsBySize.set(size, kernel);

    const halves = kernel.buffer;
    halves.real.fill(0).set(master.subarray(0, splitIndex));
    halves.imaginary.fill(0).set(master.subarray(splitIndex));
    convolveInPlace(halves, kernel);

    const products = new Float64Array(master.length + tailLength);
    products.set(halves.imaginary.subarray(0, products.length - splitIndex), splitIndex);
    const firstHalf = halves.real;
    for (let index = 0; index < splitIndex + tailLength; index++) {
      products[index]! += firstHalf[index]!;
    }
    return products;
  };
}
