/** The integer value of a command-line option; null when the option is absent. */
export function parseCount(name: string, text: string | undefined, minimum: number): number | null {
  if (text === undefined) return null;
  const count = Number(text);
  if (!Number.isInteger(count) || count < minimum) {
    throw new RangeError(`${name} must be an integer of at least ${minimum}, got ${text}`);
  }
  return count;
}

/** Reports a failure as one line and a non-zero exit code. */
export function runCommand(command: () => void): void {
  try {
    command();
  } catch (error) {
    console.error(error instanceof Error ? error.message : error);
    process.exitCode = 1;
  }
}
