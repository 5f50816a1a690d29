import type { Story } from '@balam/contract/stories';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { Text } from '@/common/components/Text';
import { Touchable } from '@/common/components/Touchable';
import { useMainNavigation } from '@/common/hooks/useMainNavigation';
import { useNavigationEvent } from '@/common/hooks/useNavigationEvent';
import { useQueuedReads } from '@/common/hooks/useQueuedReads';
import { createStylesHook, RADII, SCREEN_MARGIN, SPACING } from '@/common/theme';
import { STORY_READS, useListStoriesQuery } from '../services/storiesApi';

function StoryCover({ story }: { story: Story }): ReactNode {
  const { t } = useTranslation('stories');
  const styles = useStyles();
  const navigation = useMainNavigation();

  return (
    <Touchable onPress={() => navigation.navigate('StoryViewer', { story })} style={styles.cover}>
      <Image source={story.coverUrl} style={StyleSheet.absoluteFill} />
      <View style={styles.caption}>
        <Text variant="label" color="textOnBrand" numberOfLines={3}>
          {story.title}
        </Text>
      </View>
      {!story.isSeen && (
        <View style={styles.unseenMark}>
          <Text variant="tab" color="brandStart">
            {t('unseen')}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

/** Stories are optional content, so the strip is absent while there are none to show. */
export function StoryStrip(): ReactNode {
  const styles = useStyles();
  const { currentData, refetch } = useListStoriesQuery();
  const stories = currentData?.items;
  useNavigationEvent('focus', refetch);
  useQueuedReads(STORY_READS);
  if (!stories?.length) return null;

  return (
    <FlatList
      horizontal
      data={stories}
      renderItem={({ item }) => <StoryCover story={item} />}
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.content}
    />
  );
}

const useStyles = createStylesHook((colors) => ({
  strip: { flexGrow: 0, marginHorizontal: -SCREEN_MARGIN },
  content: { gap: SPACING.sm, paddingHorizontal: SCREEN_MARGIN },
  cover: {
    width: 112,
    height: 140,
    justifyContent: 'flex-end',
    overflow: 'hidden',
    borderRadius: RADII.tile,
    backgroundColor: colors.brandStart,
  },
  caption: { padding: SPACING.sm, backgroundColor: colors.scrim },
  unseenMark: {
    position: 'absolute',
    top: 8,
    left: 8,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xxs,
    borderRadius: RADII.pill,
    backgroundColor: colors.textOnBrand,
  },
}));
