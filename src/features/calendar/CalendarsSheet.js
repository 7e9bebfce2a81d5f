import Add01Icon from '@hugeicons/core-free-icons/Add01Icon';
import PencilEdit01Icon from '@hugeicons/core-free-icons/PencilEdit01Icon';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { setCollectionHidden } from '../../database/collections/collections';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { IconButton } from '../../ui/IconButton';
import { Sheet } from '../../ui/overlays/Sheet';
import { SwitchRow } from '../../ui/SwitchRow';
import { SIZES, SPACING } from '../../ui/tokens';
import { useDatabaseMutation } from '../runtime/queries';
import { describeCollectionLocation, getCollectionName } from '../sources/collectionLabels';
import { CollectionColor } from '../sources/CollectionRow';
import { useCollections } from '../sources/useCollections';

function CalendarRow({ calendar, onEdit }) {
  const { t } = useTranslation('sources');
  const { mutate: setShown } = useDatabaseMutation((connection, isShown) =>
    setCollectionHidden(connection, calendar.id, !isShown),
  );
  const name = getCollectionName(calendar, t);
  const details = [describeCollectionLocation(calendar, t), calendar.isReadOnly && t('readOnly')];
  return (
    <View style={styles.row}>
      <View style={styles.switch}>
        <SwitchRow
          leading={<CollectionColor color={calendar.color} />}
          title={name}
          titleLineCount={2}
          subtitle={details.filter(Boolean).join(' · ')}
          isOn={!calendar.isHidden}
          onChange={(isShown) => setShown(isShown)}
        />
      </View>
      <IconButton
        icon={PencilEdit01Icon}
        label={t('editor.editNamed', { name })}
        color="secondaryText"
        size={SIZES.touchTarget}
        iconSize={20}
        onPress={() => onEdit(calendar.id)}
      />
    </View>
  );
}

/** Shows and hides calendars, and opens their editor. */
export function CalendarsSheet(layerProps) {
  const { t } = useTranslation('calendar');
  const navigation = useNavigation();
  const calendars = useCollections('event');

  function openEditor(collectionId) {
    layerProps.onClose();
    navigation.navigate('CollectionEditor', { kind: 'event', collectionId });
  }

  return (
    <Sheet title={t('calendars')} {...layerProps}>
      <Card footnote={t('hiddenCalendarsNote')}>
        {calendars.map((calendar) => (
          <CalendarRow key={calendar.id} calendar={calendar} onEdit={openEditor} />
        ))}
      </Card>
      <Button
        variant="secondary"
        icon={Add01Icon}
        label={t('sources:editor.new.event')}
        onPress={() => openEditor()}
      />
      <Button label={t('general:done')} onPress={layerProps.onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACING.sm },
  switch: { flex: 1, marginRight: -SPACING.sm },
});
