import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SECTIONS } from './routes';
import { useUnreadCounter } from '../features/conversation-list/useUnreadCounter';
import { useListPaneWidth } from '../features/runtime/SplitView';
import { CountBadge } from '../ui/CountBadge';
import { EdgeFade } from '../ui/EdgeFade';
import { FloatingSurface } from '../ui/FloatingSurface';
import { Icon } from '../ui/Icon';
import { useIsWideLayout } from '../ui/layout';
import { TabIndicator, useTabLayout } from '../ui/TabIndicator';
import { Text } from '../ui/Text';
import { createThemedStyles } from '../ui/theme';
import { RADII, SIZES, SPACING } from '../ui/tokens';
import { Touchable } from '../ui/Touchable';

const TAB_WIDTH = 66;

function SectionTab({ name, isSelected, unreadCount, onPress, onLayout }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const color = isSelected ? 'accentText' : 'secondaryText';
  const label = t(`sections.${name}`);
  return (
    <Touchable
      role="tab"
      aria-label={label}
      aria-selected={isSelected}
      accessibilityHint={unreadCount > 0 ? t('list:row.unreadCount', { count: unreadCount }) : undefined}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      onPress={onPress}
      onLayout={onLayout}
      style={styles.tab}
      testID={`section-${name}`}
    >
      <Icon icon={SECTIONS[name].icon} size={24} color={color} />
      <Text variant="metadata" color={color} numberOfLines={1} allowFontScaling={false} style={styles.label}>
        {label}
      </Text>
      <CountBadge count={unreadCount} style={styles.badge} />
    </Touchable>
  );
}

/** In a wide layout the bar stays under the list pane, so it does not move between sections. */
export function SectionTabBar({ state, navigation, insets }) {
  const styles = useStyles();
  const listPaneWidth = useListPaneWidth();
  const isWideLayout = useIsWideLayout();
  const countUnread = useUnreadCounter();
  const selectedIndex = state.index;
  const { selectedX, selectedWidth, recordTabLayout } = useTabLayout(state.routeNames, selectedIndex);

  function selectRoute(route) {
    const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (!event.defaultPrevented) navigation.navigate(route.name, route.params);
  }

  return (
    <View
      style={[
        styles.container,
        { width: isWideLayout ? listPaneWidth : '100%', paddingBottom: insets.bottom + SPACING.md },
      ]}
    >
      {!isWideLayout && <EdgeFade edge="bottom" />}
      <FloatingSurface style={styles.bar}>
        <View role="tablist" style={[styles.tabs, { width: TAB_WIDTH * state.routes.length }]}>
          {selectedWidth > 0 && <TabIndicator x={selectedX} width={selectedWidth} fill="selected" />}
          {state.routes.map((route, index) => (
            <SectionTab
              key={route.key}
              name={route.name}
              isSelected={index === selectedIndex}
              unreadCount={route.name === 'Mail' ? countUnread() : 0}
              onPress={() => selectRoute(route)}
              onLayout={(event) => recordTabLayout(route.name, event)}
            />
          ))}
        </View>
      </FloatingSurface>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: {
    position: 'absolute',
    left: 0,
    bottom: 0,
    alignItems: 'center',
    paddingHorizontal: SPACING.sm,
    pointerEvents: 'box-none',
  },
  bar: { maxWidth: '100%', height: SIZES.tabBar, padding: 6, borderWidth: 1, borderColor: colors.border },
  tabs: { flexShrink: 1, flexDirection: 'row', height: '100%' },
  tab: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', borderRadius: RADII.full },
  // Tabs have equal widths, except that a label beyond minWidth widens its tab instead of being truncated.
  label: { minWidth: SIZES.touchTarget, textAlign: 'center', letterSpacing: -0.2 },
  badge: {
    position: 'absolute',
    top: 2,
    left: '54%',
    minWidth: 17,
    minHeight: 17,
    paddingHorizontal: SPACING.xs,
  },
}));
