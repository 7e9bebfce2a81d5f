import { assert, integer, property, uniqueArray } from 'fast-check';

import { convertUidsToRanges, splitIntoPages, subtractRanges } from './uidRanges';

const uidsArbitrary = uniqueArray(integer({ min: 1, max: 40 })).map((uids) =>
  uids.sort((first, second) => first - second),
);

function expandRanges(ranges) {
  return ranges.flatMap(({ first, last }) =>
    Array.from({ length: last - first + 1 }, (_, index) => first + index),
  );
}

test('subtraction removes exactly the excluded UIDs', () => {
  const ranges = [
    { first: 3, last: 15 },
    { first: 20, last: 35 },
  ];

  assert(
    property(uidsArbitrary, (excludedUids) => {
      const expectedUids = expandRanges(ranges).filter((uid) => !excludedUids.includes(uid));

      expect(expandRanges(subtractRanges(ranges, convertUidsToRanges(excludedUids)))).toEqual(expectedUids);
    }),
    { seed: 1 },
  );
});

test('a page spans the gaps between ranges', () => {
  const ranges = [
    { first: 1, last: 3 },
    { first: 100, last: 101 },
  ];

  expect(splitIntoPages(ranges, 3)).toEqual([
    { minUid: 3, maxUid: 101 },
    { minUid: 1, maxUid: 2 },
  ]);
});
