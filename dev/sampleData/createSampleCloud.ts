import { FakeCloud } from '../cloud/FakeCloud';
import { seedLongTextClub } from './longTextClub';
import { seedBigBooks, seedTuesdayReaders } from './sampleClubs';

/** A cloud with the test accounts' clubs. Their dates are relative to `now`. */
export function createSampleCloud(now: number): FakeCloud {
  const cloud = new FakeCloud();
  for (const seedClub of [seedTuesdayReaders, seedBigBooks, seedLongTextClub]) seedClub(cloud, now);
  return cloud;
}
