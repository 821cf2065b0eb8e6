import type { ProgressMonitor } from '@/domain/crossdating/types';

export const SILENT_MONITOR: ProgressMonitor = {
  reportProgress: () => {},
  isCancelled: () => false,
};
