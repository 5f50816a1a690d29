import type { TopUp } from '@balam/contract/topUps';
import type { ReactNode } from 'react';
import type { MainScreenProps } from '@/common/services/navigationTypes';
import { ChildScope } from '@/modules/children/components/ChildScope';
import { TopUpForm } from '../components/TopUpForm';
import { useLastAmount } from '../hooks/useLastAmount';

/** Uses the child in the route rather than the selected one, so the payee cannot change mid-form. */
export function TopUpScreen({
  navigation,
  route: { params },
}: MainScreenProps<'TopUp'>): ReactNode {
  const { lastAmount, saveLastAmount } = useLastAmount();
  if (lastAmount === undefined) return null;

  function openPayment({ id, amount }: TopUp): void {
    saveLastAmount(amount);
    if (navigation.isFocused()) navigation.replace('Payment', { topUpId: id });
  }

  return (
    <ChildScope childId={params.childId}>
      {(child) => (
        <TopUpForm
          // An alert about the other account can be tapped while the form is open.
          key={params.accountKind}
          child={child}
          initialAccountKind={params.accountKind ?? 'wallet'}
          initialAmount={params.amount ?? lastAmount}
          onCreated={openPayment}
        />
      )}
    </ChildScope>
  );
}
