import { useTranslation } from 'react-i18next';

import { setCollectionHidden } from '../../database/collections/collections';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Sheet } from '../../ui/overlays/Sheet';
import { SwitchRow } from '../../ui/SwitchRow';
import { useDatabaseMutation } from '../runtime/queries';
import { getCollectionName } from '../sources/collectionLabels';
import { CollectionColor } from '../sources/CollectionRow';
import { useCollections } from '../sources/useCollections';

/** Shows and hides calendars. */
export function CalendarsSheet(layerProps) {
  const { t } = useTranslation('calendar');
  const calendars = useCollections('event');
  const { mutate: setShown } = useDatabaseMutation((connection, { id, isShown }) =>
    setCollectionHidden(connection, id, !isShown),
  );
  return (
    <Sheet title={t('calendars')} {...layerProps}>
      <Card footnote={t('hiddenCalendarsNote')}>
        {calendars.map((calendar) => (
          <SwitchRow
            key={calendar.id}
            leading={<CollectionColor color={calendar.color} />}
            title={getCollectionName(calendar, t)}
            subtitle={[calendar.sourceName, calendar.isReadOnly && t('readOnly')].filter(Boolean).join(' · ')}
            isOn={!calendar.isHidden}
            onChange={(isShown) => setShown({ id: calendar.id, isShown })}
          />
        ))}
      </Card>
      <Button label={t('general:done')} onPress={layerProps.onClose} />
    </Sheet>
  );
}
