import type { Spending } from '@balam/contract/spending';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Line, Rect, Svg } from 'react-native-svg';
import { Text } from '@/common/components/Text';
import { useFormatters } from '@/common/hooks/useFormatters';
import { SPACING, useColors } from '@/common/theme';
import { calculateScaleMaximum } from '../utils/chartScale';

const CHART_HEIGHT = 68;
const BASELINE_HEIGHT = 3;
const SEGMENT_GAP = 1;
const BAR_WIDTH_RATIO = 0.7;
const AXIS_LABEL_WIDTH = 28;

export function SpendingChart({ days }: Pick<Spending, 'days'>): ReactNode {
  const { t } = useTranslation('expenses');
  const colors = useColors();
  const { formatDate, formatMoney } = useFormatters();

  // A day of refunds is negative and has no bar.
  const bars = days.map((day) => ({
    date: day.date,
    cafeteria: Math.max(day.cafeteria, 0),
    transport: Math.max(day.transport, 0),
  }));
  const scaleMaximum = calculateScaleMaximum(
    Math.max(1, ...bars.map((bar) => bar.cafeteria + bar.transport)),
  );
  const pointsPerKopeck = (CHART_HEIGHT - SEGMENT_GAP) / scaleMaximum;
  const percentPerDay = 100 / days.length;
  const dayTotals = days
    .filter((day) => day.cafeteria + day.transport !== 0)
    .map(
      (day) => `${formatDate(day.date, 'dayMonth')}: ${formatMoney(day.cafeteria + day.transport)}`,
    );

  return (
    <View accessible role="img" aria-label={[t('chart'), ...dayTotals].join('. ')}>
      <Text variant="caption" color="secondaryText" style={styles.scaleLabel}>
        {formatMoney(scaleMaximum)}
      </Text>
      <Svg width="100%" height={CHART_HEIGHT}>
        <Line x2="100%" y1={0.5} y2={0.5} stroke={colors.inputBorder} strokeDasharray="1 3" />
        {bars.map(({ date, cafeteria, transport }, index) => {
          const column = {
            x: `${(index + (1 - BAR_WIDTH_RATIO) / 2) * percentPerDay}%`,
            width: `${BAR_WIDTH_RATIO * percentPerDay}%`,
            rx: 2,
          };
          const cafeteriaHeight = cafeteria * pointsPerKopeck;
          const transportHeight = transport * pointsPerKopeck;
          return (
            <Fragment key={date}>
              <Rect
                {...column}
                y={CHART_HEIGHT - BASELINE_HEIGHT}
                height={BASELINE_HEIGHT}
                fill={colors.divider}
              />
              <Rect
                {...column}
                y={CHART_HEIGHT - cafeteriaHeight}
                height={cafeteriaHeight}
                fill={colors.primary}
              />
              <Rect
                {...column}
                y={CHART_HEIGHT - cafeteriaHeight - SEGMENT_GAP - transportHeight}
                height={transportHeight}
                fill={colors.transport}
              />
            </Fragment>
          );
        })}
      </Svg>
      <View style={styles.axis}>
        {[1, 11, 21, days.length].map((dayNumber, index) => (
          <Text
            key={index}
            variant="tab"
            color="secondaryText"
            isCentered
            style={[styles.axisLabel, { left: `${(dayNumber - 0.5) * percentPerDay}%` }]}
          >
            {dayNumber}
          </Text>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  scaleLabel: { alignSelf: 'flex-end' },
  axis: { height: 16, marginTop: SPACING.xs },
  axisLabel: {
    position: 'absolute',
    width: AXIS_LABEL_WIDTH,
    transform: [{ translateX: -AXIS_LABEL_WIDTH / 2 }],
  },
});
