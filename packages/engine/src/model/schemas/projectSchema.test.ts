import gardenHouse from '@test/fixtures/garden-house.json';

import { projectSchema } from './projectSchema';

describe('projectSchema', () => {
  it('defaults a missing rooms array to an empty one', () => {
    expect(projectSchema.parse({ ...gardenHouse, rooms: undefined }).rooms).toEqual([]);
  });

  it.each(['2027-01-08', '2027-01-08T12:00:00.123456', '2027-01-08T12:00:00+01:00'])(
    'accepts the ISO timestamp %s',
    (createdAt) => {
      expect(projectSchema.parse({ ...gardenHouse, createdAt }).createdAt).toBe(createdAt);
    },
  );

  it.each(['8/1/2027', '2027-02-30'])('rejects the timestamp %s', (createdAt) => {
    expect(projectSchema.safeParse({ ...gardenHouse, createdAt }).success).toBe(false);
  });
});
