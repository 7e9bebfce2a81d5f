import RefreshIcon from '@hugeicons/core-free-icons/RefreshIcon';
import { useTranslation } from 'react-i18next';

import { Card } from '../../ui/Card';
import { CardRow } from '../../ui/CardRow';
import { SelectRow } from '../../ui/SelectRow';
import { useRuntime, useSetting } from '../runtime/RuntimeContext';

const INTERVALS_IN_MINUTES = [15, 30, 60, 180];

export function BackgroundFetchCard() {
  const { t } = useTranslation('notifications');
  const { backgroundTask } = useRuntime().services;
  const [intervalMinutes, setIntervalMinutes] = useSetting('backgroundFetchMinutes');
  if (!backgroundTask) {
    return (
      <Card footnote={t('fetch.desktopFootnote')}>
        <CardRow icon={RefreshIcon} title={t('fetch.title')} value={t('fetch.continuous')} />
      </Card>
    );
  }

  const options = INTERVALS_IN_MINUTES.map((value) => ({
    value,
    label: value < 60 ? t('fetch.minutes', { count: value }) : t('fetch.hours', { count: value / 60 }),
  }));
  return (
    <Card footnote={t(intervalMinutes === null ? 'fetch.offFootnote' : 'fetch.footnote')}>
      <SelectRow
        icon={RefreshIcon}
        title={t('fetch.title')}
        options={[...options, { value: null, label: t('off') }]}
        value={intervalMinutes}
        onChange={setIntervalMinutes}
      />
    </Card>
  );
}
