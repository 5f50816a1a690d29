import type { Child } from '@balam/contract/children';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/common/components/Text';
import { RADII, TONES, useColors, type Tone } from '@/common/theme';
import { useChildSelection } from '../hooks/useChildSelection';

const AVATAR_TONES: Tone[] = ['primary', 'transport', 'plum', 'warning', 'success'];

/** The child's initial, in a colour that follows from the child's index in the family. */
export function ChildAvatar({ child }: { child: Child }): ReactNode {
  const colors = useColors();
  const index = useChildSelection().linkedChildren.findIndex(({ id }) => id === child.id);
  const { content, fill } = TONES[AVATAR_TONES[index % AVATAR_TONES.length] ?? 'neutral'];
  const [initial = ''] = child.firstName;

  return (
    <View aria-hidden style={[styles.avatar, { backgroundColor: colors[fill] }]}>
      <Text variant="bodyStrong" color={content} allowFontScaling={false}>
        {initial.toUpperCase()}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    width: 34,
    height: 34,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
});
