import { CROWD, openOn } from './support';

test('the crowd has few doubtful runs, and no marathon among them', async () => {
  const doubtful = [];
  for (const name of CROWD) {
    const { app } = await openOn(name);
    doubtful.push(...app.bests.doubtful);
    if (name === 'crowd/13') expect(app.bests.rankings['10k'][0].durationSec).toBeGreaterThan(40 * 60);
    if (name === 'crowd/16') expect(app.bests.rankings.full[0].durationSec).toBeLessThan(2.95 * 3600);
  }
  expect([doubtful.length, doubtful.filter(({ distanceM }) => distanceM > 40_000)]).toEqual([21, []]);
}, 300_000);
