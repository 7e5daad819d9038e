import { buildGardenHouse } from '@test/builders/projects';

import { projectSchema } from './projectSchema';

describe('projectSchema', () => {
  it('defaults a missing rooms array to an empty one', () => {
    expect(projectSchema.parse({ ...buildGardenHouse(), rooms: undefined }).rooms).toEqual([]);
  });

  it.each(['2027-01-08', '2027-01-08T12:00:00.123456', '2027-01-08T12:00:00+01:00'])(
    'accepts the ISO timestamp %s',
    (createdAt) => {
      expect(projectSchema.parse({ ...buildGardenHouse(), createdAt }).createdAt).toBe(createdAt);
    },
  );

  it.each(['8/1/2027', '2027-02-30'])('rejects the timestamp %s', (createdAt) => {
    expect(projectSchema.safeParse({ ...buildGardenHouse(), createdAt }).success).toBe(false);
  });
});
