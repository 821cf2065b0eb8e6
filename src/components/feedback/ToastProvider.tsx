import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  use,
  useCallback,
  useEffect,
  useState,
} from 'react';
import { AccessibilityInfo } from 'react-native';

type Toast = { message: string; tone: 'success' | 'error' };
type ShowToast = (message: string, tone?: Toast['tone']) => void;

const DURATION_MILLISECONDS = { success: 3000, error: 6000 };

export const ActiveToastContext = createContext<Toast | null>(null);
const ShowToastContext = createContext<ShowToast>(() => {});

export function ToastProvider({ children }: PropsWithChildren): ReactElement {
  const [toast, setToast] = useState<Toast | null>(null);
  const showToast = useCallback<ShowToast>(
    (message, tone = 'success') => setToast({ message, tone }),
    [],
  );

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => setToast(null), DURATION_MILLISECONDS[toast.tone]);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ShowToastContext value={showToast}>
      <ActiveToastContext value={toast}>{children}</ActiveToastContext>
    </ShowToastContext>
  );
}

export function useToast(): ShowToast {
  return use(ShowToastContext);
}
