import { useState, type ReactNode } from 'react';
import { QueryPlaceholder } from '@/common/components/QueryPlaceholder';
import { ScrollScreen } from '@/common/components/ScrollScreen';
import type { MainScreenProps } from '@/common/services/navigationTypes';
import { FailedTopUp } from '../components/FailedTopUp';
import { SucceededTopUp } from '../components/SucceededTopUp';
import { UnfinishedTopUp } from '../components/UnfinishedTopUp';
import { usePolledTopUp } from '../hooks/usePolledTopUp';

/** Only the server's status chooses what is shown; the payment page never does. */
export function PaymentScreen({ route }: MainScreenProps<'Payment'>): ReactNode {
  const query = usePolledTopUp(route.params.topUpId);
  const [openedAt] = useState(Date.now);
  const topUp = query.currentData;

  if (!topUp) {
    return (
      <ScrollScreen>
        <QueryPlaceholder query={query} />
      </ScrollScreen>
    );
  }
  if (topUp.status === 'succeeded') return <SucceededTopUp topUp={topUp} />;
  if (topUp.status === 'failed') return <FailedTopUp topUp={topUp} />;

  // A cached `pending` can be of a payment that has been made, so it opens no payment page.
  const isStatusCurrent = (query.fulfilledTimeStamp ?? 0) >= openedAt;
  return (
    <UnfinishedTopUp
      topUp={topUp}
      query={query}
      paymentUrl={isStatusCurrent ? topUp.paymentUrl : null}
    />
  );
}
