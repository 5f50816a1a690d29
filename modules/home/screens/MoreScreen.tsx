import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/common/components/Card';
import { ListRow } from '@/common/components/ListRow';
import { ScrollScreen } from '@/common/components/ScrollScreen';
import { TabScreen } from '@/common/components/TabScreen';
import { useMainNavigation } from '@/common/hooks/useMainNavigation';

const LINK_GROUPS = [
  [
    { screen: 'FoodBans', icon: 'fast-food-outline' },
    { screen: 'Library', icon: 'library-outline' },
  ],
  [
    { screen: 'Clubs', icon: 'football-outline' },
    { screen: 'Bookings', icon: 'calendar-outline' },
  ],
  [
    { screen: 'Settings', icon: 'settings-outline' },
    { screen: 'Help', icon: 'help-circle-outline' },
  ],
] as const;

export function MoreScreen(): ReactNode {
  const { t } = useTranslation('navigation');
  const navigation = useMainNavigation();
  return (
    <TabScreen title={t('tabs.More')}>
      <ScrollScreen>
        {LINK_GROUPS.map((links) => (
          <Card key={links[0].screen} isList>
            {links.map(({ screen, icon }) => (
              <ListRow
                key={screen}
                icon={icon}
                title={t(`screens.${screen}`)}
                onPress={() => navigation.navigate(screen)}
              />
            ))}
          </Card>
        ))}
      </ScrollScreen>
    </TabScreen>
  );
}
