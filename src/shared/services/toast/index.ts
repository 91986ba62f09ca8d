import { create } from 'zustand';

type ToastTone = 'info' | 'success' | 'warning' | 'error';

export const useToast = create<{ toast: { message: string; tone: ToastTone } | null }>(() => ({
  toast: null,
}));

/** Shows a short message over whichever screen is open. It replaces the one before. */
export function showToast(message: string, tone: ToastTone = 'info'): void {
  useToast.setState({ toast: { message, tone } });
}

export function hideToast(): void {
  useToast.setState({ toast: null });
}
