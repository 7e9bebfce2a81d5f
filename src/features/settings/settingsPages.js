import { AboutPage, AboutRow } from './AboutPage';
import { ColorMapPage, ColorMapRow } from './ColorMapPage';
import { AppearanceRow, GatewayRow, LanguageRow } from './preferenceRows';
import { SignaturePage, SignatureRow } from './SignaturePage';
import { ImagesPage, ImagesRow } from '../message-content/ImagesPage';
import { StoragePage, StorageRow } from './StoragePage';
import { DialogueFoldersRow, SpamRow } from '../conversation-list/settingsRows';
import { NotificationsPage, NotificationsRow } from '../notifications/NotificationsPage';
import { PassphrasePage, PassphraseRow } from '../passphrase/PassphrasePage';
import { ShortcutsPage, ShortcutsRow } from '../shortcuts/ShortcutHelp';
import { SourcesPage, SourcesRow } from '../sources/SourcesPage';

/**
 * The rows of Settings by group, in display order.
 * - `Row` renders a CardRow, and passes it the `onPress` that it receives.
 * - `Page` renders a Page, and passes it the `onBack` that it receives, which is absent in the split view.
 *   A row without a `Page` handles its own press.
 * - `isAvailable(services)` hides the row on a platform that lacks its feature.
 */
export const SETTINGS_GROUPS = {
  accounts: [{ name: 'sources', Row: SourcesRow, Page: SourcesPage }],
  mail: [
    { name: 'folders', Row: DialogueFoldersRow },
    { name: 'colors', Row: ColorMapRow, Page: ColorMapPage },
    { name: 'images', Row: ImagesRow, Page: ImagesPage },
    { name: 'signature', Row: SignatureRow, Page: SignaturePage },
    { name: 'spam', Row: SpamRow },
  ],
  app: [
    { name: 'notifications', Row: NotificationsRow, Page: NotificationsPage },
    { name: 'appearance', Row: AppearanceRow },
    { name: 'language', Row: LanguageRow },
    {
      name: 'shortcuts',
      Row: ShortcutsRow,
      Page: ShortcutsPage,
      isAvailable: ({ desktop }) => Boolean(desktop),
    },
    {
      name: 'passphrase',
      Row: PassphraseRow,
      Page: PassphrasePage,
      isAvailable: ({ secretStore }) => Boolean(secretStore.passphraseLock),
    },
    { name: 'storage', Row: StorageRow, Page: StoragePage },
    { name: 'gateway', Row: GatewayRow },
    { name: 'about', Row: AboutRow, Page: AboutPage },
  ],
};
