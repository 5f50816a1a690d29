import type { AttendanceDay } from '@balam/contract/attendance';
import type { Child } from '@balam/contract/children';
import { getTimePart } from '@balam/contract/wallClock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/common/components/Card';
import { IconBadge } from '@/common/components/IconBadge';
import { Text } from '@/common/components/Text';
import { Touchable } from '@/common/components/Touchable';
import { useMainNavigation } from '@/common/hooks/useMainNavigation';
import { createStylesHook, RADII, SPACING, type Tone } from '@/common/theme';
import { getWallClock } from '@/common/utils/calendar';
import { describeSchool } from '@/modules/children/utils/childText';
import { usePresenceStatus } from '../hooks/usePresenceStatus';
import { formatEventTime } from '../utils/attendanceText';
import type { PresenceStatus } from '../utils/presence';

const STATUS_TONES: Partial<Record<PresenceStatus, Tone>> = {
  atSchool: 'success',
  left: 'primary',
};

interface PresenceCardProps {
  child: Child;
  day: AttendanceDay;
  fetchedAt: number;
}

export function PresenceCard({ child, day, fetchedAt }: PresenceCardProps): ReactNode {
  const { t } = useTranslation('attendance');
  const styles = useStyles();
  const navigation = useMainNavigation();
  const status = usePresenceStatus(child, day, fetchedAt);
  // Without events, the status names the time up to which none was recorded.
  const time = getTimePart(
    day.events.at(-1)?.at ?? getWallClock(fetchedAt, child.schoolUtcOffsetMinutes),
  );
  const eventTimes = [
    { label: t('firstEntry'), instant: day.firstEntryAt },
    { label: t('lastExit'), instant: day.lastExitAt },
  ];

  return (
    <Touchable onPress={() => navigation.navigate('Tabs', { screen: 'Attendance' })}>
      <Card style={styles.card}>
        <View style={styles.status}>
          <IconBadge icon="school" tone={STATUS_TONES[status] ?? 'neutral'} />
          <View style={styles.statusTexts}>
            <Text variant="heading">{t(`status.${status}`, { time })}</Text>
            <Text variant="detail" color="secondaryText" numberOfLines={2}>
              {describeSchool(child)}
            </Text>
          </View>
        </View>
        <View style={styles.eventTimes}>
          {eventTimes.map(({ label, instant }) => (
            <View key={label} style={styles.eventTime}>
              <Text variant="label" color="secondaryText">
                {label}
              </Text>
              <Text variant="heading" isTabular>
                {formatEventTime(status === 'unknown' ? null : instant)}
              </Text>
            </View>
          ))}
        </View>
      </Card>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: { gap: SPACING.md },
  status: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  statusTexts: { flex: 1 },
  eventTimes: { flexDirection: 'row', gap: SPACING.sm },
  eventTime: {
    flex: 1,
    justifyContent: 'space-between',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.control,
    backgroundColor: colors.background,
  },
}));
