'worklet';

/**
 * Solves matrix · x = rightSide for a symmetric positive definite matrix, by Cholesky
 * decomposition. lowerRows holds each row up to the diagonal, and is overwritten.
 */
export function solveSymmetricSystem(lowerRows: number[][], rightSide: number[]): number[] {
  const solution = rightSide.slice();
  for (let rowIndex = 0; rowIndex < lowerRows.length; rowIndex++) {
    const row = lowerRows[rowIndex]!;
    for (let column = 0; column <= rowIndex; column++) {
      const pivotRow = lowerRows[column]!;
      let value = row[column]!;
      for (let index = 0; index < column; index++) value -= row[index]! * pivotRow[index]!;
      row[column] = column === rowIndex ? Math.sqrt(value) : value / pivotRow[column]!;
      if (column < rowIndex) solution[rowIndex]! -= row[column]! * solution[column]!;
    }
    solution[rowIndex]! /= row[rowIndex]!;
  }
  for (let rowIndex = lowerRows.length - 1; rowIndex >= 0; rowIndex--) {
    const row = lowerRows[rowIndex]!;
    solution[rowIndex]! /= row[rowIndex]!;
    for (let column = 0; column < rowIndex; column++) {
      solution[column]! -= row[column]! * solution[rowIndex]!;
    }
  }
  return solution;
}
