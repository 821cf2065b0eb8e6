import {
  type AnalysisRunner,
  createAnalysisRunner,
} from '@/services/analysis-runner/analysis-runner';

import type { WorkerMessage } from './analysis-worker';

export function createWebWorkerRunner(): AnalysisRunner {
  const worker = new Worker(new URL('./analysis-worker', window.location.href));
  return createAnalysisRunner(
    (task, { onProgress }) =>
      new Promise((resolve, reject) => {
        worker.onerror = reject;
        worker.onmessage = ({ data }: MessageEvent<WorkerMessage>) => {
          if ('progress' in data) onProgress(data.progress);
          else if ('result' in data) resolve(data.result);
          else reject(data.error);
        };
        worker.postMessage(task);
      }),
  );
}
