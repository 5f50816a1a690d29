export interface StoryTables {
  stories: {
    id: string;
    title: string;
    coverUrl: string;
    pagesJson: string;
    publishedAt: Date;
  };
  storyViews: {
    parentId: number;
    storyId: string;
  };
}
