/** Set operations on ascending lists of disjoint `{first, last}` UID ranges. */

export const MAX_UID = 2 ** 32 - 1;

export function subtractRanges(ranges, excludedRanges) {
  const result = [];
  let excludedIndex = 0;
  for (const range of ranges) {
    let first = range.first;
    while (first <= range.last) {
      while (excludedRanges[excludedIndex]?.last < first) excludedIndex += 1;
      const excluded = excludedRanges[excludedIndex];
      if (!excluded || excluded.first > range.last) {
        result.push({ first, last: range.last });
        break;
      }
      if (excluded.first > first) result.push({ first, last: excluded.first - 1 });
      first = excluded.last + 1;
    }
  }
  return result;
}

export function intersectRanges(ranges, otherRanges) {
  return subtractRanges(ranges, subtractRanges(ranges, otherRanges));
}

export function countUids(ranges) {
  return ranges.reduce((count, { first, last }) => count + last - first + 1, 0);
}

export function convertUidsToRanges(uids) {
  return uids.map((uid) => ({ first: uid, last: uid }));
}

/** Splits `ranges` into `{minUid, maxUid}` pages of at most `pageSize` UIDs, highest first. */
export function splitIntoPages(ranges, pageSize) {
  const pages = [];
  let freeCount = 0;
  for (const range of [...ranges].reverse()) {
    let last = range.last;
    while (last >= range.first) {
      if (freeCount === 0) {
        pages.push({ minUid: last, maxUid: last });
        freeCount = pageSize;
      }
      const takenCount = Math.min(freeCount, last - range.first + 1);
      last -= takenCount;
      freeCount -= takenCount;
      pages.at(-1).minUid = last + 1;
    }
  }
  return pages;
}
