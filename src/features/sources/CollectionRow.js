import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { describeCollectionLocation, getCollectionName, KIND_ICONS } from './collectionLabels';
import { useCollections } from './useCollections';
import { SelectRow } from '../../ui/SelectRow';
import { RADII, SPACING } from '../../ui/tokens';

export function CollectionColor({ color }) {
  return <View style={[styles.color, { backgroundColor: color }]} />;
}

/** Returns the properties of the menu item that stands for `collection`. */
export function describeCollectionItem(collection, t) {
  return {
    label: getCollectionName(collection, t),
    description: describeCollectionLocation(collection, t),
    leading: <CollectionColor color={collection.color} />,
  };
}

/** A CardRow that picks the id of a writable collection of `kind`. */
export function CollectionRow({ kind, label, value, onChange, ...rowProps }) {
  const { t } = useTranslation('sources');
  const options = useCollections(kind)
    .filter(({ id, isReadOnly }) => !isReadOnly || id === value)
    .map((collection) => ({ value: collection.id, ...describeCollectionItem(collection, t) }));
  return (
    <SelectRow
      icon={KIND_ICONS[kind]}
      title={label}
      options={options}
      value={value}
      onChange={onChange}
      {...rowProps}
    />
  );
}

const styles = StyleSheet.create({
  color: { width: 12, height: 12, margin: SPACING.xs, borderRadius: RADII.full },
});
