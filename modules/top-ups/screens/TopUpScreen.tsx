import type { ReactNode } from 'react';
import type { MainScreenProps } from '@/common/services/navigationTypes';
import { ChildScope } from '@/modules/children/components/ChildScope';
import { TopUpForm } from '../components/TopUpForm';

/** Uses the child in the route rather than the selected one, so the payee cannot change mid-form. */
export function TopUpScreen(screenProps: MainScreenProps<'TopUp'>): ReactNode {
  return (
    <ChildScope childId={screenProps.route.params.childId}>
      {(child) => <TopUpForm child={child} {...screenProps} />}
    </ChildScope>
  );
}
