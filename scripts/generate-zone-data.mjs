/** Writes moment-timezone's tables for 1900 to 2100. The full tables reach 2499, and are three times as large. */
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';

import moment from 'moment-timezone/moment-timezone-utils.js';

const OUTPUT_DIRECTORY = 'src/domain/icalendar/generated';
const FIRST_YEAR = 1900;
const LAST_YEAR = 2100;

const { filterYears, pack, unpack } = moment.tz;
const { version, zones, links } = JSON.parse(
  readFileSync('node_modules/moment-timezone/data/packed/latest.json', 'utf8'),
);
const filteredZones = zones.map((zone) => pack(filterYears(unpack(zone), FIRST_YEAR, LAST_YEAR)));

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
writeFileSync(`${OUTPUT_DIRECTORY}/zones.json`, JSON.stringify({ version, zones: filteredZones, links }));
