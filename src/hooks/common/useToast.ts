import { createContext } from 'react';
import { useProvided } from './useProvided';

export interface ToastOptions {
  isError?: boolean;
  action?: { label: string; onPress(): void };
}

type ShowToast = (message: string, options?: ToastOptions) => void;

export const ToastContext = createContext<ShowToast | null>(null);

export function useToast(): ShowToast {
  return useProvided(ToastContext);
}
