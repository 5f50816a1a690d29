import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/common/components/IconButton';
import { TabScreen } from '@/common/components/TabScreen';
import { useMainNavigation } from '@/common/hooks/useMainNavigation';
import { createStylesHook, RADII, SCREEN_MARGIN } from '@/common/theme';
import { ChildScope } from '@/modules/children/components/ChildScope';
import { ChildSwitcher } from '@/modules/children/components/ChildSwitcher';
import { useChildSelection } from '@/modules/children/hooks/useChildSelection';
import { InboxButton } from '@/modules/notifications/components/InboxButton';
import { ChildOverview } from '../components/ChildOverview';

export function HomeScreen(): ReactNode {
  const { t } = useTranslation(['auth', 'children']);
  const styles = useStyles();
  const navigation = useMainNavigation();
  const { selectedChild } = useChildSelection();
  const addButton = (
    <IconButton
      icon="add"
      label={t('children:addChild')}
      onPress={() => navigation.navigate('AddChild')}
      style={styles.addButton}
    />
  );

  return (
    <TabScreen
      title={selectedChild ? undefined : t('appName')}
      headerControls={
        <>
          {selectedChild && (
            <View style={styles.switcher}>
              <ChildSwitcher trailing={addButton} />
            </View>
          )}
          <InboxButton />
        </>
      }
    >
      <ChildScope>{(child) => <ChildOverview child={child} />}</ChildScope>
    </TabScreen>
  );
}

const useStyles = createStylesHook((colors) => ({
  switcher: { flex: 1, paddingRight: SCREEN_MARGIN },
  addButton: {
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
}));
