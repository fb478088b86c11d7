import { createContext, useContext } from 'react';

export const ToastContext = createContext(null);

/** @returns {(message: string) => void} Shows a brief message above the tab bar. */
export function useToast() {
  return useContext(ToastContext);
}
