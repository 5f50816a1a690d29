import type { Child } from '@balam/contract/children';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/common/components/IconButton';
import { TabScreen } from '@/common/components/TabScreen';
import { Text } from '@/common/components/Text';
import { useFormatters } from '@/common/hooks/useFormatters';
import { useMainNavigation } from '@/common/hooks/useMainNavigation';
import { SPACING } from '@/common/theme';
import { ChildScope } from '@/modules/children/components/ChildScope';
import { useChildSelection } from '@/modules/children/hooks/useChildSelection';
import { useSchoolToday } from '@/modules/children/hooks/useSchoolToday';
import { InboxButton } from '@/modules/notifications/components/InboxButton';
import { ChildOverview } from '../components/ChildOverview';

function FamilyHeader({ child }: { child: Child }): ReactNode {
  const { t } = useTranslation('children');
  const { formatDate } = useFormatters();
  const navigation = useMainNavigation();
  const today = useSchoolToday(child);
  return (
    <View style={styles.header}>
      <Text role="heading" variant="heading" style={styles.date}>
        {formatDate(today, 'weekdayDayMonth')}
      </Text>
      <IconButton
        icon="person-add-outline"
        label={t('addChild')}
        onPress={() => navigation.navigate('AddChild')}
      />
    </View>
  );
}

export function HomeScreen(): ReactNode {
  const { t } = useTranslation('auth');
  const { selectedChild } = useChildSelection();
  return (
    <TabScreen
      title={selectedChild ? undefined : t('appName')}
      headerControls={
        <>
          {selectedChild && <FamilyHeader child={selectedChild} />}
          <InboxButton />
        </>
      }
    >
      <ChildScope>{(child) => <ChildOverview child={child} />}</ChildScope>
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  header: { flex: 1, flexDirection: 'row', alignItems: 'center', marginRight: -SPACING.sm },
  date: { flex: 1 },
});
