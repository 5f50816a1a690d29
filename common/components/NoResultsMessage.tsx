import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StateMessage } from './StateMessage';

export function NoResultsMessage(): ReactNode {
  const { t } = useTranslation();
  return (
    <StateMessage
      icon="search"
      title={t('nothingFound.title')}
      description={t('nothingFound.description')}
    />
  );
}
