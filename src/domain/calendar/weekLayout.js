import { overlapsRange } from './occurrences';
import { getNextDay, getWallDay } from './periods';
import { DAY_MS, HOUR_MS } from '../icalendar/wallTime';
import { convertToWallTime } from '../icalendar/zones';

// A shorter block has no room for its title.
const MIN_BLOCK_HOURS = 0.5;

function belongsInAllDayRow({ isAllDay, start, end }) {
  return isAllDay || end - start >= DAY_MS;
}

/** Gives each of the sorted `items` (`{from, to}`) the first `lane` in which it overlaps no other. */
function assignLanes(items) {
  const laneEnds = [];
  return items.map((item) => {
    const freeLane = laneEnds.findIndex((end) => end <= item.from);
    const lane = freeLane === -1 ? laneEnds.length : freeLane;
    laneEnds[lane] = item.to;
    return { ...item, lane };
  });
}

export function countLanes(items) {
  return items.reduce((count, { lane }) => Math.max(count, lane + 1), 0);
}

function splitIntoClusters(blocks) {
  const clusters = [];
  let clusterEnd = -Infinity;
  for (const block of blocks) {
    if (block.from >= clusterEnd) clusters.push([]);
    clusters.at(-1).push(block);
    clusterEnd = Math.max(clusterEnd, block.to);
  }
  return clusters;
}

/** Replaces the blocks from the last allowed lane on with one that has `hiddenCount` and no occurrence. */
function limitLanes(blocks, maxLaneCount) {
  if (countLanes(blocks) <= maxLaneCount) return blocks;
  const lane = maxLaneCount - 1;
  const hiddenBlocks = blocks.filter((block) => block.lane >= lane);
  const to = hiddenBlocks.reduce((maximum, block) => Math.max(maximum, block.to), 0);
  return [
    ...blocks.filter((block) => block.lane < lane),
    { from: hiddenBlocks[0].from, to, lane, hiddenCount: hiddenBlocks.length },
  ];
}

/**
 * Returns the blocks of the time grid of `day`. `from` and `to` are hours on the clock, so a block matches
 * the hour labels on the day of a DST change too. Overlapping blocks share the width in `laneCount` lanes.
 */
export function layOutDay(occurrences, day, maxLaneCount) {
  const nextDay = getNextDay(day);
  const getHours = (instant) => (convertToWallTime(instant, null) - getWallDay(day)) / HOUR_MS;
  const blocks = occurrences
    .filter((occurrence) => !belongsInAllDayRow(occurrence) && overlapsRange(occurrence, day, nextDay))
    .map((occurrence) => {
      const from = Math.min(Math.max(getHours(occurrence.start), 0), 24 - MIN_BLOCK_HOURS);
      return {
        occurrence,
        from,
        to: Math.min(Math.max(getHours(occurrence.end), from + MIN_BLOCK_HOURS), 24),
      };
    })
    .sort((first, second) => first.from - second.from);
  return splitIntoClusters(blocks).flatMap((cluster) => {
    const laneBlocks = limitLanes(assignLanes(cluster), maxLaneCount);
    const laneCount = countLanes(laneBlocks);
    return laneBlocks.map((block) => ({ ...block, laneCount }));
  });
}

/** Returns the bars of the all-day row. `from` and the exclusive `to` are indexes of `days`. */
export function layOutAllDayRow(occurrences, days) {
  const nextDays = days.map(getNextDay);
  const bars = occurrences.filter(belongsInAllDayRow).flatMap((occurrence) => {
    const coversDay = (day, index) => overlapsRange(occurrence, day, nextDays[index]);
    const from = days.findIndex(coversDay);
    return from === -1 ? [] : { occurrence, from, to: days.findLastIndex(coversDay) + 1 };
  });
  return assignLanes(bars);
}
