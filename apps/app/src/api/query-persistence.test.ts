import { serializeBoundedCache } from './query-persistence';

it('drops the oldest queries when the cache exceeds its bound', () => {
  const queries = [1, 3, 2].map((time) => ({
    queryKey: [time],
    state: { dataUpdatedAt: time, data: 'x'.repeat(250_000) },
  }));
  const stored = JSON.parse(serializeBoundedCache({ clientState: { queries } }));
  expect(stored.clientState.queries.map(({ queryKey }) => queryKey)).toEqual([[3], [2]]);
});
