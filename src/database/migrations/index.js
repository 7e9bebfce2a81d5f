import { CREATE_ACCOUNTS } from './createAccounts';
import { CREATE_BACKUP } from './createBackup';
import { CREATE_CALENDAR } from './createCalendar';
import { CREATE_COLLECTIONS } from './createCollections';
import { CREATE_IMAGE_PERMISSIONS } from './createImagePermissions';
import { CREATE_MAIL } from './createMail';
import { CREATE_ORGANIZATION } from './createOrganization';
import { CREATE_OUTBOX } from './createOutbox';
import { CREATE_SEARCH } from './createSearch';
import { CREATE_TASKS_AND_CONTACTS } from './createTasksAndContacts';

/** The schema version is the number of applied entries. Append only: never change a released entry. */
export const MIGRATIONS = [
  CREATE_ACCOUNTS,
  CREATE_MAIL,
  CREATE_SEARCH,
  CREATE_IMAGE_PERMISSIONS,
  CREATE_ORGANIZATION,
  CREATE_OUTBOX,
  CREATE_COLLECTIONS,
  CREATE_TASKS_AND_CONTACTS,
  CREATE_CALENDAR,
  CREATE_BACKUP,
];
