import { useState, type ReactNode } from 'react';
import { QueryView } from '@/common/components/QueryView';
import { ScrollScreen } from '@/common/components/ScrollScreen';
import type { MainScreenProps } from '@/common/services/navigationTypes';
import { TopUpResult } from '../components/TopUpResult';
import { usePolledTopUp } from '../hooks/usePolledTopUp';

export function PaymentScreen({ route }: MainScreenProps<'Payment'>): ReactNode {
  const query = usePolledTopUp(route.params.topUpId);
  const [openedAt] = useState(Date.now);
  const isStatusCurrent = (query.fulfilledTimeStamp ?? 0) >= openedAt;

  return (
    <ScrollScreen>
      <QueryView query={query}>
        {(topUp) => <TopUpResult topUp={topUp} isStatusCurrent={isStatusCurrent} />}
      </QueryView>
    </ScrollScreen>
  );
}
