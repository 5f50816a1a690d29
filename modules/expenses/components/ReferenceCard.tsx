import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/common/components/Card';
import { IconButton } from '@/common/components/IconButton';
import { ListRow } from '@/common/components/ListRow';
import { useDeviceServices } from '@/common/hooks/useDeviceServices';
import { useWrite } from '@/common/hooks/useWrite';

/** The id by which the operator's support finds a transaction. */
export function ReferenceCard({ reference }: { reference: string }): ReactNode {
  const { t } = useTranslation('expenses');
  const { copyText } = useDeviceServices();
  const { sendWrite } = useWrite();

  return (
    <Card isList>
      <ListRow
        title={t('reference.title')}
        isTitleStrong
        subtitle={reference}
        trailing={
          <IconButton
            icon="copy-outline"
            color="primary"
            label={t('reference.copy')}
            onPress={() => sendWrite(() => copyText(reference), t('reference.copied'))}
          />
        }
      />
    </Card>
  );
}
