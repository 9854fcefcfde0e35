import { runSimulation } from './Simulation';

const USAGE = 'Usage: npm run test:simulation -- [SEED_COUNT] [FIRST_SEED]';

// Finish dates depend on the time zone, and a seed must reproduce on every machine and in Jest.
process.env.TZ = 'America/New_York';

async function runSeeds(seedCount: number, firstSeed: number) {
  const totalCounts: Record<string, number> = {};
  let failureCount = 0;
  for (let seed = firstSeed; seed < firstSeed + seedCount; seed++) {
    const { violations, eventCounts, trace } = await runSimulation(seed).catch((error) => ({
      violations: [String(error.stack)],
      eventCounts: {} as Record<string, number>,
      trace: [],
    }));
    for (const [name, count] of Object.entries(eventCounts))
      totalCounts[name] = (totalCounts[name] ?? 0) + count;
    if (seedCount === 1) console.log(trace.join('\n'));
    if (violations.length === 0) continue;
    failureCount++;
    console.error(
      `Seed ${seed}: ${violations[0]}\n  Reproduce: npm run test:simulation -- 1 ${seed}`,
    );
  }
  console.log(
    Object.entries(totalCounts)
      .sort()
      .map(([name, count]) => `${name} ${count}`)
      .join(', '),
  );
  console.log(`${seedCount - failureCount} of ${seedCount} seeds passed.`);
  process.exitCode = failureCount === 0 ? 0 : 1;
}

const [seedCount = 200, firstSeed = 1] = process.argv.slice(2).map(Number);
// A deadlock empties the event loop, which must not exit with success.
process.exitCode = 1;
if (Number.isInteger(seedCount) && seedCount > 0 && Number.isInteger(firstSeed)) {
  void runSeeds(seedCount, firstSeed);
} else {
  console.error(USAGE);
}
