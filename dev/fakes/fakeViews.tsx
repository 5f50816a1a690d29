import type { ReactNode } from 'react';
import { StateMessage } from '@/common/components/StateMessage';
import type { PaymentViewProps } from '@/common/services/deviceServices';

export function FakePaymentView({ paymentUrl }: PaymentViewProps): ReactNode {
  return <StateMessage icon="card-outline" title={paymentUrl} />;
}
