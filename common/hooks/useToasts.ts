import { createContext, use } from 'react';
import type { IconName } from '@/common/components/Icon';
import type { Tone } from '@/common/theme';

export interface Toast {
  /** A toast replaces the visible one with the same id. */
  id: string;
  icon: IconName;
  tone: Tone;
  text: string;
  onPress?: () => void;
}

export interface ToastActions {
  showToast: (toast: Toast) => void;
  hideToast: (id: string) => void;
  /** Makes `hostId` the host that shows toasts, until the returned function is called. */
  registerHost: (hostId: string) => () => void;
}

export const ToastActionsContext = createContext<ToastActions | null>(null);

export function useToasts(): ToastActions {
  const actions = use(ToastActionsContext);
  if (!actions) throw new Error('useToasts requires a ToastProvider');
  return actions;
}
