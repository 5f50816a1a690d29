import type { Child } from '@balam/contract/children';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/common/components/Button';
import { QueryView } from '@/common/components/QueryView';
import { ScrollScreen } from '@/common/components/ScrollScreen';
import { StateMessage } from '@/common/components/StateMessage';
import { useMainNavigation } from '@/common/hooks/useMainNavigation';
import { useNavigationEvent } from '@/common/hooks/useNavigationEvent';
import { useChildSelection } from '../hooks/useChildSelection';
import { useListChildrenQuery } from '../services/childrenApi';

interface ChildScopeProps {
  /** Defaults to the selected child. */
  childId?: string;
  children: (child: Child) => ReactNode;
}

/** Renders the body of a screen about one child, and resets its state when the child changes. */
export function ChildScope({ childId, children }: ChildScopeProps): ReactNode {
  const { t } = useTranslation('children');
  const navigation = useMainNavigation();
  const query = useListChildrenQuery();
  const { linkedChildren, selectedChild } = useChildSelection();
  const child =
    childId === undefined ? selectedChild : linkedChildren.find(({ id }) => id === childId);

  useNavigationEvent('focus', query.refetch);

  if (child) return <Fragment key={child.id}>{children(child)}</Fragment>;
  return (
    <ScrollScreen>
      <QueryView query={query}>
        {() => (
          <StateMessage
            icon="card-outline"
            title={t('empty.title')}
            description={t('empty.description')}
          >
            <Button label={t('addChild')} onPress={() => navigation.navigate('AddChild')} />
          </StateMessage>
        )}
      </QueryView>
    </ScrollScreen>
  );
}
