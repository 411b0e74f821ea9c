import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { ToastContext, type ToastOptions } from '../../hooks/common/useToast';
import { FloatingBanner } from './FloatingBanner';

interface ToastHostProps {
  children: ReactNode;
}

const BASE_MS = 3000;
const MS_PER_CHARACTER = 45;
const MS_TO_ACT = 3000;

// Short news that outlives the screen which caused it.
export function ToastHost({ children }: ToastHostProps) {
  const [toast, setToast] = useState<
    (ToastOptions & { message: string }) | null
  >(null);
  const show = useCallback(
    (message: string, options?: ToastOptions) =>
      setToast({ message, ...options }),
    [],
  );
  useEffect(() => {
    if (toast) {
      const timer = setTimeout(
        () => setToast(null),
        BASE_MS +
          toast.message.length * MS_PER_CHARACTER +
          (toast.action ? MS_TO_ACT : 0),
      );
      return () => clearTimeout(timer);
    }
  }, [toast]);

  const actOnce = toast?.action && {
    label: toast.action.label,
    onPress() {
      setToast(null);
      toast.action?.onPress();
    },
  };
  return (
    <ToastContext value={show}>
      {children}
      {toast && (
        <FloatingBanner
          icon={toast.isError ? CircleAlert : Info}
          tone={toast.isError ? 'wrong' : 'link'}
          message={toast.message}
          action={actOnce}
        />
      )}
    </ToastContext>
  );
}
