import type { CardCredentials, LinkResult } from '@balam/contract/children';
import { useEffect, useEffectEvent } from 'react';
import { getRequestError } from '@/common/services/requestError';
import { useLinkChildMutation } from '../services/childrenApi';
import { useChildSelection } from './useChildSelection';

/**
 * Returns a function that links a card. `onLinked` also runs when the response was lost and the
 * reloaded list has the card's child.
 */
export function useChildLinking(
  onLinked: (result: LinkResult) => void,
): (credentials: CardCredentials) => Promise<void> {
  const [linkChild, { error, originalArgs: sentCredentials }] = useLinkChildMutation();
  const { linkedChildren } = useChildSelection();
  const isResponseLost = getRequestError(error)?.isOutcomeUnknown;
  const child = linkedChildren.find(
    ({ birthDate, cardLastDigits }) =>
      sentCredentials?.birthDate === birthDate &&
      sentCredentials.cardNumber.endsWith(cardLastDigits),
  );

  const handleLinked = useEffectEvent(onLinked);
  useEffect(() => {
    if (isResponseLost && child) {
      handleLinked({ child, linkedByAnotherParent: child.otherParents.length > 0 });
    }
  }, [isResponseLost, child]);

  return async (credentials) => onLinked(await linkChild(credentials).unwrap());
}
