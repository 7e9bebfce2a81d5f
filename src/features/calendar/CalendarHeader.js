import ArrowLeft01Icon from '@hugeicons/core-free-icons/ArrowLeft01Icon';
import ArrowRight01Icon from '@hugeicons/core-free-icons/ArrowRight01Icon';
import Calendar03Icon from '@hugeicons/core-free-icons/Calendar03Icon';
import MoreVerticalIcon from '@hugeicons/core-free-icons/MoreVerticalIcon';
import Search01Icon from '@hugeicons/core-free-icons/Search01Icon';
import ViewIcon from '@hugeicons/core-free-icons/ViewIcon';
import moment from 'moment';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CalendarsSheet } from './CalendarsSheet';
import { listGridDays, VIEWS } from '../../domain/calendar/periods';
import { formatDayRange, formatMonthName } from '../../i18n/eventTexts';
import { getFirstWeekday } from '../../i18n/formats';
import { Button } from '../../ui/Button';
import { Header, HeaderButton, HeaderTitle } from '../../ui/Header';
import { IconButton } from '../../ui/IconButton';
import { useIsWideLayout } from '../../ui/layout';
import { showMenu } from '../../ui/overlays/overlayStore';
import { DateSheet } from '../../ui/pickers/DateSheet';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { SIZES, SPACING } from '../../ui/tokens';
import { SourceBanner } from '../sources/SourceBanner';
import { useCollectionMenuItems } from '../sources/useCollectionMenuItems';

function formatPeriod(view, day) {
  const year = String(moment(day).year());
  if (view === 'year') return year;
  if (view === 'month') return `${formatMonthName(day)} ${year}`;
  const days = listGridDays(day, view, getFirstWeekday());
  return formatDayRange(days[0], days.at(-1));
}

export function CalendarHeader({
  view,
  day,
  newEventAction,
  onChangeView,
  onSelectDay,
  onStep,
  onSearch,
  onShowToday,
  onHeightChange,
}) {
  const { t } = useTranslation('calendar');
  const isWideLayout = useIsWideLayout();
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);
  const menuItems = [
    { label: t('search.title'), group: 'view', icon: Search01Icon, onPress: onSearch },
    { label: t('calendars'), group: 'view', icon: ViewIcon, onPress: () => setOpenSheet('calendars') },
    { label: t('goToDate'), group: 'view', icon: Calendar03Icon, onPress: () => setOpenSheet('date') },
    ...useCollectionMenuItems('event'),
  ];
  const viewControls = (
    <View style={[styles.viewControls, isWideLayout && styles.wideViewControls]}>
      <View style={styles.segments}>
        <SegmentedControl
          label={t('view')}
          options={VIEWS.map((value) => ({ value, label: t(`views.${value}`) }))}
          value={view}
          onChange={onChangeView}
        />
      </View>
      <HeaderButton
        icon={MoreVerticalIcon}
        label={t('menu')}
        size={SIZES.touchTarget}
        onPress={(event) => showMenu({ items: menuItems, event })}
      />
    </View>
  );

  return (
    <>
      <Header
        below={
          <>
            {!isWideLayout && viewControls}
            <SourceBanner kind="event" />
          </>
        }
        onHeightChange={onHeightChange}
      >
        <HeaderButton icon={ArrowLeft01Icon} label={t(`previous.${view}`)} onPress={() => onStep(-1)} />
        <HeaderTitle title={formatPeriod(view, day)} />
        <HeaderButton icon={ArrowRight01Icon} label={t(`next.${view}`)} onPress={() => onStep(1)} />
        {isWideLayout && (
          <Button variant="secondary" isCompact label={t('general:today')} onPress={onShowToday} />
        )}
        {isWideLayout && viewControls}
        {isWideLayout && <IconButton color="onAccent" fill="accentFill" {...newEventAction} />}
      </Header>
      <CalendarsSheet isOpen={openSheet === 'calendars'} onClose={closeSheet} />
      <DateSheet
        title={t('goToDate')}
        value={moment(day).format(moment.HTML5_FMT.DATE)}
        onChange={(date) => onSelectDay(moment(date).valueOf())}
        isOpen={openSheet === 'date'}
        onClose={closeSheet}
      />
    </>
  );
}

const styles = StyleSheet.create({
  viewControls: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  wideViewControls: { width: 290 },
  segments: { flex: 1 },
});
