import { createContext, useMemo, useState, type ReactNode } from 'react';
import { useAnnouncement } from '@/common/hooks/useAnnouncement';
import { ToastActionsContext, type Toast, type ToastActions } from '@/common/hooks/useToasts';

/** A purchase and its low-balance alert arrive together. */
const MAX_TOAST_COUNT = 2;

export const VisibleToastsContext = createContext<{ toasts: Toast[]; hostId?: string }>({
  toasts: [],
});

/** Holds messages that outlive the row, sheet or screen that caused them. */
export function ToastProvider({ children }: { children: ReactNode }): ReactNode {
  const [toasts, setToasts] = useState<Toast[]>([]);
  const [hostIds, setHostIds] = useState<string[]>([]);
  useAnnouncement(toasts.at(-1)?.text);

  const actions = useMemo(
    (): ToastActions => ({
      showToast: (toast) =>
        setToasts((current) =>
          [...current.filter(({ id }) => id !== toast.id), toast].slice(-MAX_TOAST_COUNT),
        ),
      hideToast: (toastId) => setToasts((current) => current.filter(({ id }) => id !== toastId)),
      registerHost(hostId) {
        setHostIds((current) => [...current, hostId]);
        return () => setHostIds((current) => current.filter((id) => id !== hostId));
      },
    }),
    [],
  );

  return (
    <ToastActionsContext value={actions}>
      <VisibleToastsContext value={{ toasts, hostId: hostIds.at(-1) }}>
        {children}
      </VisibleToastsContext>
    </ToastActionsContext>
  );
}
