import type { StoryRecord } from '@balam/contract/stories';

/** `drawing` is SVG markup centred on the origin, about 240 units wide. */
const SAMPLE_STORIES = [
  {
    id: 'snack',
    title: 'Полезный перекус',
    texts: [
      'Яблоко или горсть орехов насыщают дольше, чем батончик.',
      'Положите в рюкзак бутылку воды: жажду легко спутать с голодом.',
    ],
    color: '#0B7285',
    drawing:
      '<path d="M0-55C-110-110-140 60-45 105Q0 90 45 105C140 60 110-110 0-55" fill="#FF8A7A"/><path d="M0-65Q0-125 60-125Q60-65 0-65" fill="#9BE3B4"/>',
  },
  {
    id: 'road',
    title: 'Дорога в школу',
    texts: [
      'Пройдите маршрут вместе и найдите все переходы со светофором.',
      'Зимой темнеет рано. Прикрепите светоотражатель к рюкзаку и куртке.',
    ],
    color: '#9C36B5',
    drawing:
      '<rect x="-55" y="-125" width="110" height="250" rx="40" fill="#2B1240"/><circle cy="-72" r="29" fill="#FF8A7A"/><circle r="29" fill="#FFD66B"/><circle cy="72" r="29" fill="#9BE3B4"/>',
  },
  {
    id: 'money',
    title: 'Карманные деньги',
    texts: [
      'Договоритесь о сумме на неделю, и пусть ребёнок распределит её сам.',
      'В выходные посмотрите расходы вместе и обсудите, что получилось.',
    ],
    color: '#B4530A',
    drawing:
      '<rect x="-120" y="-60" width="200" height="140" rx="24" fill="#FFF3DF"/><rect x="-120" y="-28" width="200" height="26" fill="#5C2A05"/><circle cx="70" cy="65" r="52" fill="#FFD66B"/><circle cx="70" cy="65" r="32" fill="none" stroke="#B4530A" stroke-width="8"/>',
  },
];

export function generateStories(publicUrl: string): StoryRecord[] {
  return SAMPLE_STORIES.map(({ id, title, texts }) => {
    const imageUrl = `${publicUrl}/images/${id}.svg`;
    return {
      id,
      title,
      coverUrl: imageUrl,
      pages: texts.map((text) => ({ imageUrl, text })),
      publishedAt: '2025-01-01T09:00:00+03:00',
    };
  });
}

export function renderStoryImage(storyId: string): string | undefined {
  const story = SAMPLE_STORIES.find(({ id }) => id === storyId);
  return (
    story &&
    `<svg xmlns="http://www.w3.org/2000/svg" width="1000" height="1600" viewBox="-250 -360 500 800">
    <rect x="-250" y="-360" width="500" height="800" fill="${story.color}"/>
    <circle r="175" fill="#FFFFFF" opacity="0.14"/>${story.drawing}</svg>`
  );
}
