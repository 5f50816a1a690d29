import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING, type Tone } from '@/common/theme';
import type { IconName } from './Icon';
import { IconBadge } from './IconBadge';
import { Text } from './Text';

interface StateMessageProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  description?: string;
  /** The actions that lead on from this state. */
  children?: ReactNode;
}

/** An empty, error or result state that fills the available space. */
export function StateMessage({
  icon,
  tone,
  title,
  description,
  children,
}: StateMessageProps): ReactNode {
  return (
    <View style={styles.container}>
      <IconBadge icon={icon} tone={tone} isLarge />
      <Text role="heading" variant="heading" isCentered>
        {title}
      </Text>
      {description ? (
        <Text variant="detail" color="secondaryText" isCentered>
          {description}
        </Text>
      ) : null}
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.xxl,
  },
  actions: { alignSelf: 'stretch', gap: SPACING.sm, paddingTop: SPACING.sm },
});
