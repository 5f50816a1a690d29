import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/common/components/Card';
import type { IconName } from '@/common/components/Icon';
import { IconBadge } from '@/common/components/IconBadge';
import { Text } from '@/common/components/Text';
import { SPACING } from '@/common/theme';

interface HelpTopicProps {
  topic: 'wrongCharge' | 'lostCard' | 'missingPushes';
  icon: IconName;
  /** An action under the advice. */
  children?: ReactNode;
}

export function HelpTopic({ topic, icon, children }: HelpTopicProps): ReactNode {
  const { t } = useTranslation('help');
  return (
    <Card>
      <View style={styles.header}>
        <IconBadge icon={icon} />
        <Text role="heading" variant="heading" style={styles.title}>
          {t(`topics.${topic}.title`)}
        </Text>
      </View>
      <Text variant="detail">{t(`topics.${topic}.advice`)}</Text>
      <Text variant="detail" color="secondaryText">
        {t(`topics.${topic}.note`)}
      </Text>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  title: { flex: 1 },
});
