import ArrowDown01Icon from '@hugeicons/core-free-icons/ArrowDown01Icon';
import MoreVerticalIcon from '@hugeicons/core-free-icons/MoreVerticalIcon';
import Search01Icon from '@hugeicons/core-free-icons/Search01Icon';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { getCollectionName, KIND_ICONS } from './collectionLabels';
import { describeCollectionItem } from './CollectionRow';
import { SourceBanner } from './SourceBanner';
import { useCollectionMenuItems } from './useCollectionMenuItems';
import { FloatingSurface } from '../../ui/FloatingSurface';
import { Header, HeaderButton } from '../../ui/Header';
import { Icon } from '../../ui/Icon';
import { showMenu } from '../../ui/overlays/overlayStore';
import { Text } from '../../ui/Text';
import { MAX_CONTROL_FONT_SCALE, SIZES, SPACING } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { useShortcuts } from '../../ui/useShortcuts';
import { SearchHeader } from '../search/SearchHeader';

/** Returns one menu item for all collections of the filter, and one for each. */
export function listFilterItems({ kind, collections, collection, selectCollection }, t) {
  return [
    {
      label: t(`filter.all.${kind}`),
      icon: KIND_ICONS[kind],
      isSelected: !collection,
      onPress: () => selectCollection(null),
    },
    ...collections.map((candidate) => ({
      ...describeCollectionItem(candidate, t),
      isSelected: candidate === collection,
      onPress: () => selectCollection(candidate.id),
    })),
  ];
}

function CollectionSelector({ filter, newItem }) {
  const { kind, collection } = filter;
  const { t } = useTranslation('sources');
  const title = collection ? getCollectionName(collection, t) : t(`kinds.${kind}`);
  const items = [...listFilterItems(filter, t), newItem];
  return (
    <FloatingSurface style={styles.surface}>
      <Touchable
        aria-label={`${title}, ${t(`filter.choose.${kind}`)}`}
        onPress={(event) => showMenu({ items, event })}
        style={styles.selector}
        testID={`${kind}-filter`}
      >
        <Text
          variant="header"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
          style={styles.title}
        >
          {title}
        </Text>
        <Icon icon={ArrowDown01Icon} size={16} color="secondaryText" />
      </Touchable>
    </FloatingSurface>
  );
}

/**
 * The header of Tasks and of Contacts: search, the choice of a collection, and the menu. The optional menu items
 * `newItem` and `editItem` create and edit a collection.
 */
export function CollectionHeader({ filter, newItem, editItem, below, onHeightChange }) {
  const { t } = useTranslation('sources');
  const { kind, isSearching, query, setSearchText } = filter;
  const menuItems = [newItem, editItem, ...useCollectionMenuItems(kind)];
  const searchLabel = t(`filter.search.${kind}`);
  useShortcuts({ search: () => setSearchText(query) });

  if (isSearching) {
    return (
      <SearchHeader
        label={searchLabel}
        input={{ text: query, setText: setSearchText }}
        onClose={() => setSearchText(null)}
        below={below}
        onHeightChange={onHeightChange}
      />
    );
  }
  return (
    <Header
      below={
        <>
          {below}
          <SourceBanner kind={kind} />
        </>
      }
      onHeightChange={onHeightChange}
    >
      <HeaderButton
        icon={Search01Icon}
        label={searchLabel}
        onPress={() => setSearchText('')}
        testID={`${kind}-search`}
      />
      <CollectionSelector filter={filter} newItem={newItem} />
      <HeaderButton
        icon={MoreVerticalIcon}
        label={t('general:menu')}
        onPress={(event) => showMenu({ items: menuItems, event })}
        testID={`${kind}-menu`}
      />
    </Header>
  );
}

const styles = StyleSheet.create({
  surface: { flex: 1 },
  selector: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    height: SIZES.control,
    paddingHorizontal: SPACING.lg,
  },
  title: { flexShrink: 1 },
});
