import type { Progress } from '@/domain/crossdating/types';
import {
  type EngineTask,
  executeTask,
  type ResidentMasters,
} from '@/services/analysis-runner/engine-tasks';

export type WorkerMessage = { progress: Progress } | { result: unknown } | { error: unknown };

const residentMasters: ResidentMasters = new Map();
const sendMessage = (message: WorkerMessage): void => self.postMessage(message);

self.onmessage = ({ data: task }: MessageEvent<EngineTask>) => {
  try {
    const result = executeTask(residentMasters, task, {
      reportProgress: (progress) => sendMessage({ progress }),
      // A busy worker receives no message, so it finishes and the runner discards the result.
      isCancelled: () => false,
    });
    sendMessage({ result });
  } catch (error) {
    sendMessage({ error });
  }
};
