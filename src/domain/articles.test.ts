import { filterArticles, parseArticleBody } from './articles';

const ARTICLES = [
  { title: 'Sleep', summary: 'Why rest matters.', category: 'wellness', isBookmarked: false },
  { title: 'Driving', summary: 'The rules.', category: 'lifestyle', isBookmarked: true },
];

test.each([
  ['all', '', ['Sleep', 'Driving']],
  ['wellness', '', ['Sleep']],
  ['bookmarked', '', ['Driving']],
  ['all', ' REST sleep ', ['Sleep']],
  ['lifestyle', 'sleep', []],
])('filter %s with search "%s" keeps %j', (filter, searchText, expectedTitles) => {
  const titles = filterArticles(ARTICLES, filter, searchText).map(article => article.title);

  expect(titles).toEqual(expectedTitles);
});

test('splits a body into headings, bullets and paragraphs', () => {
  expect(parseArticleBody('Intro.\n\n## Tips\n\n- Rest\n- <b>Eat</b>\n')).toEqual([
    { kind: 'paragraph', text: 'Intro.' },
    { kind: 'heading', text: 'Tips' },
    { kind: 'bullet', text: 'Rest' },
    { kind: 'bullet', text: '<b>Eat</b>' },
  ]);
});
