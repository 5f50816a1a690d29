import { TOGGLE_NAMES, type Child } from '@balam/contract/children';
import { getDatePart } from '@balam/contract/wallClock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/common/components/Card';
import { ConfirmButton } from '@/common/components/ConfirmButton';
import { FormScreen } from '@/common/components/FormScreen';
import { ListRow } from '@/common/components/ListRow';
import { OfflineNotice } from '@/common/components/OfflineNotice';
import { SectionTitle } from '@/common/components/SectionTitle';
import { Text } from '@/common/components/Text';
import { useFormatters } from '@/common/hooks/useFormatters';
import type { MainScreenProps } from '@/common/services/navigationTypes';
import { ChildScope } from '@/modules/children/components/ChildScope';
import { useUnlinkChildMutation } from '@/modules/children/services/childrenApi';
import { getFullName } from '@/modules/children/utils/childText';
import { NotificationToggle } from '../components/NotificationToggle';
import { ThresholdForm } from '../components/ThresholdForm';

function OtherAdults({ otherParents }: Pick<Child, 'otherParents'>): ReactNode {
  const { t } = useTranslation('settings');
  const { formatDate } = useFormatters();
  if (otherParents.length === 0) {
    return (
      <Text variant="detail" color="secondaryText">
        {t('otherAdults.none')}
      </Text>
    );
  }

  return (
    <>
      <Card isList>
        {otherParents.map(({ maskedPhone, linkedAt }) => (
          <ListRow
            key={maskedPhone + linkedAt}
            icon="people-outline"
            title={maskedPhone}
            subtitle={t('otherAdults.linkedAt', {
              date: formatDate(getDatePart(linkedAt), 'full'),
            })}
          />
        ))}
      </Card>
      <Text variant="detail" color="secondaryText">
        {t('otherAdults.advice')}
      </Text>
    </>
  );
}

function ChildSettings({ child }: { child: Child }): ReactNode {
  const { t } = useTranslation(['settings', 'navigation']);
  const [unlinkChild] = useUnlinkChildMutation();

  return (
    <FormScreen>
      <Text role="heading" variant="title">
        {getFullName(child)}
      </Text>
      <OfflineNotice text={t('offline')} />
      <ThresholdForm child={child} />
      <SectionTitle>{t('navigation:screens.Inbox')}</SectionTitle>
      <Card isList>
        {TOGGLE_NAMES.map((toggle) => (
          <NotificationToggle key={toggle} child={child} toggle={toggle} />
        ))}
      </Card>
      <SectionTitle>{t('otherAdults.title')}</SectionTitle>
      <OtherAdults otherParents={child.otherParents} />
      <ConfirmButton
        label={t('removeChild.label')}
        title={t('removeChild.title')}
        description={t('removeChild.description')}
        confirmLabel={t('removeChild.confirm')}
        onConfirm={() => unlinkChild(child.id).unwrap()}
      />
    </FormScreen>
  );
}

export function ChildSettingsScreen({ route }: MainScreenProps<'ChildSettings'>): ReactNode {
  return (
    <ChildScope childId={route.params.childId}>
      {(child) => <ChildSettings child={child} />}
    </ChildScope>
  );
}
