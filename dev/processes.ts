import type { ConcurrentlyCommandInput } from 'concurrently';

/** Runs the commands side by side. When one ends, or on a signal, all of them are stopped. */
export async function runProcesses(commands: ConcurrentlyCommandInput[]): Promise<void> {
  // The package is an ES module, and tsx compiles a static import to require().
  const { concurrently } = await import('concurrently');
  const { result } = concurrently(commands, {
    killOthersOn: ['success', 'failure'],
    successCondition: 'first',
  });
  // Each command has already printed its own error.
  await result.catch(() => {
    process.exitCode = 1;
  });
}
