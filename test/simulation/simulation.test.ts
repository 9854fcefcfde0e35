import { runSimulation, type SimulationResult } from './Simulation';

const SEEDS = Array.from({ length: 20 }, (_, index) => index + 1);

describe('the sync simulation', () => {
  const results = new Map<number, SimulationResult>();

  beforeAll(async () => {
    for (const seed of SEEDS) results.set(seed, await runSimulation(seed));
  });

  it.each(SEEDS)('violates no invariant with seed %i', (seed) => {
    expect(results.get(seed)!.violations).toEqual([]);
  });

  it('repeats a run exactly from its seed', async () => {
    expect(await runSimulation(1)).toEqual(results.get(1));
  });

  it.each([
    'conflict',
    'lostResponse',
    'refuseUploads',
    'killAfterWrite',
    'switchAccount',
    'removeMember',
    'pollResult',
    'submitBallot',
    'chooseBook',
    'updateMeeting',
    'answerMeeting',
    'rateBook',
    'updateNote',
    'reorderPrompts',
  ])('covers %s', (name) => {
    expect([...results.values()].some(({ eventCounts }) => eventCounts[name])).toBe(true);
  });
});
