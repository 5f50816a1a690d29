import type { Child } from '@balam/contract/children';
import { getTimePart } from '@balam/contract/wallClock';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/common/components/Card';
import { IconBadge } from '@/common/components/IconBadge';
import { Text } from '@/common/components/Text';
import { Touchable } from '@/common/components/Touchable';
import { useMainNavigation } from '@/common/hooks/useMainNavigation';
import { createStylesHook, RADII, SPACING } from '@/common/theme';
import { joinDetails } from '@/common/utils/text';
import { describeSchool } from '@/modules/children/utils/childText';
import { useListedDay, usePresence, type Presence } from '../hooks/usePresence';
import { formatEventTime } from '../utils/attendanceText';
import { PRESENCE_BADGES } from '../utils/presenceBadges';
import { AbsenceButton } from './AbsenceButton';

function listDetails(
  t: TFunction<'attendance'>,
  child: Child,
  { day, status, freshness }: Presence,
): string[] {
  const time = freshness.knownThroughText;
  const knownThroughText = t('knownThrough', { time });
  const lastEvent = day.events.at(-1);

  switch (status) {
    case 'atSchool': {
      const lessonsText =
        day.lessonsEndAt && t('lessons.until', { time: getTimePart(day.lessonsEndAt) });
      return [joinDetails(lessonsText, describeSchool(child))];
    }
    case 'missed': {
      const lessonsText = t('lessons.started', { time: formatEventTime(day.lessonsStartAt) });
      if (freshness.level === 'complete') return [lessonsText];
      return [
        lessonsText,
        joinDetails(freshness.level === 'delayed' && t('status.delayed'), knownThroughText),
      ];
    }
    case 'delayed':
      if (!lastEvent) return [t('status.lastNoEntry', { time })];
      return [
        t(lastEvent.direction === 'in' ? 'status.lastEntry' : 'status.lastExit', {
          time: getTimePart(lastEvent.at),
        }),
        knownThroughText,
      ];
    case 'lastEntry':
    case 'lastExit':
      return [knownThroughText];
    default:
      return [describeSchool(child)];
  }
}

function EventTime({ label, instant }: { label: string; instant: string | null }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.eventTime}>
      <Text variant="caption" color="secondaryText">
        {label}
      </Text>
      <Text variant="heading" isTabular>
        {formatEventTime(instant)}
      </Text>
    </View>
  );
}

export function PresenceCard({ child }: { child: Child }): ReactNode {
  const { t } = useTranslation('attendance');
  const styles = useStyles();
  const navigation = useMainNavigation();
  const presence = usePresence(child, useListedDay(child));
  const { day, status, freshness } = presence;
  const lastEvent = day.events.at(-1);
  const isKnown = status !== 'unknown';

  return (
    <Card style={styles.card}>
      <Touchable
        onPress={() => navigation.navigate('Tabs', { screen: 'Attendance' })}
        style={styles.card}
      >
        <View style={styles.status}>
          <IconBadge {...PRESENCE_BADGES[status]} />
          <View style={styles.statusTexts}>
            <Text variant="heading">
              {t(`status.${status}`, {
                time: lastEvent ? getTimePart(lastEvent.at) : freshness.knownTime,
              })}
            </Text>
            {listDetails(t, child, presence).map((detail) => (
              <Text key={detail} variant="detail" color="secondaryText">
                {detail}
              </Text>
            ))}
          </View>
        </View>
        {status === 'missed' && (
          <Text variant="detail" color="secondaryText">
            {t('missedAdvice')}
          </Text>
        )}
        <View style={styles.eventTimes}>
          <EventTime label={t('firstEntry')} instant={isKnown ? day.firstEntryAt : null} />
          <EventTime label={t('lastExit')} instant={isKnown ? day.lastExitAt : null} />
        </View>
      </Touchable>
      {(status === 'missed' || status === 'atHome') && (
        <AbsenceButton childId={child.id} day={day} />
      )}
    </Card>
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
