import {
  createSynchronizable,
  createWorkletRuntime,
  runOnRuntimeAsync,
  scheduleOnRN,
  type Synchronizable,
  type WorkletRuntime,
} from 'react-native-worklets';

import type { Progress } from '@/domain/crossdating/types';

import { type AnalysisRunner, createAnalysisRunner } from './analysis-runner';
import { type EngineTask, executeTask, type ResidentMasters } from './engine-tasks';

function executeInRuntime(
  task: EngineTask,
  onProgress: (progress: Progress) => void,
  cancellationFlag: Synchronizable<boolean>,
): unknown {
  'worklet';
  // A worklet's captured values are copies, so only the runtime's global object keeps state.
  const runtimeGlobal = globalThis as { residentMasters?: ResidentMasters };
  runtimeGlobal.residentMasters ??= new Map();
  return executeTask(runtimeGlobal.residentMasters, task, {
    reportProgress: (progress) => scheduleOnRN(onProgress, progress),
    isCancelled: () => cancellationFlag.getDirty(),
  });
}

export function createWorkletRunner(): AnalysisRunner {
  let runtime: WorkletRuntime | undefined;

  return createAnalysisRunner(async (task, { onProgress, signal }) => {
    // The runtime is created on first use, to keep it out of start-up.
    runtime ??= createWorkletRuntime({ name: 'analysis' });
    const cancellationFlag = createSynchronizable(false);
    const cancel = (): void => cancellationFlag.setBlocking(true);
    signal.addEventListener('abort', cancel);
    try {
      return await runOnRuntimeAsync(runtime, executeInRuntime, task, onProgress, cancellationFlag);
    } finally {
      signal.removeEventListener('abort', cancel);
    }
  });
}
