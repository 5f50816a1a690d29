import { useRef, type ReactNode } from 'react';
import type { PaymentViewProps } from '@/common/services/deviceServices';

export function FramePaymentView({ paymentUrl, onReturn }: PaymentViewProps): ReactNode {
  const loadCountRef = useRef(0);

  // A frame's address is unreadable across origins. The simulator's second page is the return page.
  function handleLoad(): void {
    loadCountRef.current++;
    if (loadCountRef.current > 1) onReturn();
  }

  return (
    <iframe
      title="Payment page"
      src={paymentUrl}
      onLoad={handleLoad}
      style={{ flex: 1, border: 0 }}
    />
  );
}
