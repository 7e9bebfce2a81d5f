/** moment-timezone with the tables that scripts/generate-zone-data.mjs writes after each installation. */
import moment from 'moment-timezone/moment-timezone';

import zoneData from './generated/zones.json';

moment.tz.load(zoneData);

export const { tz } = moment;
