import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, SectionList, View } from 'react-native';
import { useBottomPadding } from '@/common/hooks/useBottomPadding';
import { useRefreshControl } from '@/common/hooks/useRefreshControl';
import type { QueryResult } from '@/common/services/api';
import { createStylesHook, RADII, SCREEN_MARGIN, SPACING } from '@/common/theme';
import type { Section } from '@/common/utils/sections';
import { QueryView } from './QueryView';
import { SectionTitle } from './SectionTitle';
import { Text } from './Text';

interface PagedQueryResult extends QueryResult<unknown> {
  hasNextPage?: boolean;
  isFetchingNextPage?: boolean;
  fetchNextPage?: () => unknown;
}

interface QueryListProps<Item> {
  query: PagedQueryResult;
  relatedQueries?: QueryResult<unknown>[];
  sections: Section<Item>[];
  getItemKey: (item: Item, index: number) => string;
  renderItem: (item: Item) => ReactNode;
  header?: ReactNode;
  emptyMessage: ReactElement;
}

/** A virtualised screen of a query's rows, with one card for each section. */
export function QueryList<Item>({
  query,
  relatedQueries,
  sections,
  getItemKey,
  renderItem,
  header,
  emptyMessage,
}: QueryListProps<Item>): ReactNode {
  const styles = useStyles();
  const refreshControl = useRefreshControl();
  const paddingBottom = useBottomPadding();

  return (
    <SectionList
      testID="query-list"
      sections={sections}
      keyExtractor={getItemKey}
      contentContainerStyle={[styles.content, { paddingBottom }]}
      refreshControl={refreshControl}
      stickySectionHeadersEnabled={false}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      onEndReached={
        query.hasNextPage && !query.isFetching ? () => query.fetchNextPage?.() : undefined
      }
      ListHeaderComponent={
        <View style={styles.header}>
          {header}
          <QueryView query={query} relatedQueries={relatedQueries}>
            {() => sections.length === 0 && emptyMessage}
          </QueryView>
        </View>
      }
      ListFooterComponent={
        query.isFetchingNextPage ? <ActivityIndicator style={styles.sectionTitle} /> : null
      }
      renderSectionHeader={({ section }) =>
        section.title ? (
          <View style={styles.sectionTitle}>
            <SectionTitle isHighlighted={section.isHighlighted}>{section.title}</SectionTitle>
          </View>
        ) : (
          <View style={styles.sectionGap} />
        )
      }
      renderSectionFooter={({ section }) =>
        section.data.length === 0 && section.emptyText ? (
          <View style={styles.emptySection}>
            <Text color="secondaryText">{section.emptyText}</Text>
          </View>
        ) : null
      }
      renderItem={({ item, index, section }) => (
        <View
          style={[
            styles.row,
            index === 0 && styles.firstRow,
            index === section.data.length - 1 && styles.lastRow,
          ]}
        >
          {renderItem(item)}
        </View>
      )}
    />
  );
}

const useStyles = createStylesHook((colors) => ({
  content: { paddingHorizontal: SCREEN_MARGIN, paddingTop: SPACING.xs },
  header: { gap: SPACING.md },
  sectionTitle: { paddingTop: SPACING.lg, paddingBottom: SPACING.sm },
  sectionGap: { height: 12 },
  emptySection: { padding: SPACING.lg, borderRadius: RADII.card, backgroundColor: colors.card },
  row: { backgroundColor: colors.card },
  firstRow: {
    paddingTop: SPACING.xs,
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
  },
  lastRow: {
    paddingBottom: SPACING.xs,
    borderBottomLeftRadius: RADII.card,
    borderBottomRightRadius: RADII.card,
  },
}));
