import { createTestDevice } from '../../../test/testDevice';
import { downloadArticle, readArticles, refreshArticles, toggleBookmark } from './articleCache';

const buildArticle = (id: string) => ({
  id,
  title: id,
  category: 'wellness',
  summary: '',
  url: 'https://example.com',
  source: 'curated',
  sourceName: 'Example',
  body: `About ${id}`,
});

const createReader = async () => {
  const device = await createTestDevice();
  device.server.state.articles = [buildArticle('sleep'), buildArticle('stress')];
  await refreshArticles(device.services, device.database);
  return { ...device, listArticles: () => device.database.read(readArticles) };
};

test('lists the articles in the order of the server, without their bodies', async () => {
  const { listArticles } = await createReader();

  expect(await listArticles()).toMatchObject([
    { id: 'sleep', body: null },
    { id: 'stress', body: null },
  ]);
});

test('keeps a downloaded body when the list is refreshed', async () => {
  const { services, database, listArticles } = await createReader();
  await downloadArticle(services, database, 'sleep');

  await refreshArticles(services, database);

  expect((await listArticles())[0].body).toBe('About sleep');
});

test('drops an article that the server has withdrawn', async () => {
  const { services, server, database, listArticles } = await createReader();
  server.state.articles = [buildArticle('stress')];

  await refreshArticles(services, database);

  expect(await listArticles()).toMatchObject([{ id: 'stress' }]);
});

test('downloads the body of a bookmarked article', async () => {
  const { services, database, clock, listArticles } = await createReader();
  await toggleBookmark(database, clock, { id: 'stress', isBookmarked: false });

  await refreshArticles(services, database);

  expect((await listArticles())[1]).toMatchObject({ isBookmarked: true, body: 'About stress' });
});

test('removes a bookmark', async () => {
  const { database, clock, listArticles } = await createReader();
  await toggleBookmark(database, clock, { id: 'sleep', isBookmarked: false });

  await toggleBookmark(database, clock, { id: 'sleep', isBookmarked: true });

  expect((await listArticles())[0].isBookmarked).toBe(false);
});
