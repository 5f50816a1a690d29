import { Image } from 'expo-image';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GuardedPressable } from '@/common/components/GuardedPressable';
import { Icon } from '@/common/components/Icon';
import { IconButton } from '@/common/components/IconButton';
import { Text } from '@/common/components/Text';
import { useAnnouncement } from '@/common/hooks/useAnnouncement';
import { useAppDispatch } from '@/common/hooks/useAppDispatch';
import type { MainScreenProps } from '@/common/services/navigationTypes';
import { queueRead } from '@/common/services/readQueue';
import { createStylesHook, RADII, SCREEN_MARGIN, SPACING } from '@/common/theme';
import { STORY_READS } from '../services/storiesApi';

export function StoryViewerScreen({
  navigation,
  route,
}: MainScreenProps<'StoryViewer'>): ReactNode {
  const { id, title, pages } = route.params.story;
  const { t } = useTranslation(['stories', 'common']);
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const dispatch = useAppDispatch();
  const [pageIndex, setPageIndex] = useState(0);
  const [hasImageFailed, setHasImageFailed] = useState(false);
  const page = pages[pageIndex];
  useAnnouncement(page?.text);

  useEffect(() => {
    void dispatch(queueRead(STORY_READS, id));
  }, [dispatch, id]);

  function showPage(index: number): void {
    setPageIndex(index);
    setHasImageFailed(false);
  }

  function showNextPage(): void {
    if (pageIndex + 1 < pages.length) showPage(pageIndex + 1);
    else navigation.goBack();
  }

  return (
    <View style={styles.screen}>
      <StatusBar style="light" />
      <Animated.View key={pageIndex} entering={FadeIn} style={StyleSheet.absoluteFill}>
        <Image
          testID="story-image"
          source={page?.imageUrl}
          onError={() => setHasImageFailed(true)}
          style={styles.fill}
        />
      </Animated.View>

      <View style={[styles.header, { paddingTop: top }]}>
        <View style={styles.progress}>
          {pages.map((_, index) => (
            <View
              key={index}
              style={[styles.segment, index <= pageIndex && styles.reachedSegment]}
            />
          ))}
        </View>
        <View style={styles.titleRow}>
          <Text
            role="heading"
            variant="heading"
            color="textOnBrand"
            numberOfLines={2}
            style={styles.fill}
          >
            {title}
          </Text>
          <IconButton
            icon="close"
            color="textOnBrand"
            label={t('common:close')}
            onPress={() => navigation.goBack()}
          />
        </View>
      </View>

      <View style={styles.tapAreas}>
        {hasImageFailed && (
          <View style={styles.imageError}>
            <Icon name="image-outline" color="textOnBrand" size="hero" />
            <Text color="textOnBrand" isCentered>
              {t('imageFailed')}
            </Text>
          </View>
        )}
        <GuardedPressable
          role="button"
          aria-label={t('previousPage')}
          disabled={pageIndex === 0}
          onPress={() => showPage(pageIndex - 1)}
          style={styles.fill}
        />
        <GuardedPressable
          role="button"
          aria-label={t('nextPage')}
          onPress={showNextPage}
          style={styles.nextArea}
        />
      </View>

      {page?.text ? (
        <ScrollView
          key={`caption-${pageIndex}`}
          testID="story-caption"
          style={styles.caption}
          contentContainerStyle={{ paddingBottom: bottom }}
        >
          <GuardedPressable role="button" accessibilityHint={t('nextPage')} onPress={showNextPage}>
            <Text variant="heading" color="textOnBrand" style={styles.captionText}>
              {page.text}
            </Text>
          </GuardedPressable>
        </ScrollView>
      ) : null}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.mediaBackground },
  fill: { flex: 1 },
  header: { backgroundColor: colors.scrim },
  progress: {
    flexDirection: 'row',
    gap: SPACING.xs,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: SPACING.md,
  },
  segment: { flex: 1, height: 3, borderRadius: RADII.pill, backgroundColor: colors.fillOnBrand },
  reachedSegment: { backgroundColor: colors.textOnBrand },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SCREEN_MARGIN,
    paddingRight: SPACING.sm,
    paddingVertical: SPACING.xs,
  },
  tapAreas: { flex: 1, flexDirection: 'row' },
  imageError: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SCREEN_MARGIN,
  },
  nextArea: { flex: 2 },
  caption: { flexGrow: 0, maxHeight: '45%', backgroundColor: colors.scrim },
  captionText: { paddingHorizontal: SCREEN_MARGIN, paddingVertical: SPACING.xxl },
}));
