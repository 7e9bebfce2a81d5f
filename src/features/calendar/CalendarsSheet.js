import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { listCollections, setCollectionHidden } from '../../database/collections/collections';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Sheet } from '../../ui/overlays/Sheet';
import { SwitchRow } from '../../ui/SwitchRow';
import { RADII } from '../../ui/tokens';
import { useDatabaseMutation, useDatabaseQuery } from '../runtime/queries';
import { getCollectionName } from '../sources/collectionLabels';

/** Shows and hides calendars. */
export function CalendarsSheet(layerProps) {
  const { t } = useTranslation('calendar');
  const { data: calendars = [] } = useDatabaseQuery(['collections', 'event'], (connection) => listCollections(connection, 'event'));
  const { mutate: setShown } = useDatabaseMutation((connection, { id, isShown }) => setCollectionHidden(connection, id, !isShown));
  return (
    <Sheet title={t('calendars')} {...layerProps}>
      <Card footnote={t('hiddenCalendarsNote')}>
        {calendars.map((calendar) => (
          <SwitchRow
            key={calendar.id}
            leading={<View style={[styles.swatch, { backgroundColor: calendar.color }]} />}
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

const styles = StyleSheet.create({
  swatch: { width: 14, height: 14, borderRadius: RADII.full },
});
