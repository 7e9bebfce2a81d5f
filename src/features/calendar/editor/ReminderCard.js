import AlarmClockIcon from '@hugeicons/core-free-icons/AlarmClockIcon';
import Notification01Icon from '@hugeicons/core-free-icons/Notification01Icon';
import NotificationOff01Icon from '@hugeicons/core-free-icons/NotificationOff01Icon';
import { useTranslation } from 'react-i18next';

import { listReminderChoices } from '../../../domain/calendar/eventValues';
import { describeReminder } from '../../../i18n/eventTexts';
import { Card } from '../../../ui/Card';
import { CardRow } from '../../../ui/CardRow';
import { showErrorToast } from '../../../ui/overlays/overlayStore';
import { SelectRow } from '../../../ui/SelectRow';
import { useNotificationPermission } from '../../notifications/useNotificationPermission';
import { useRuntime } from '../../runtime/RuntimeContext';

export function ReminderCard({ minutes, isAllDay, onChange }) {
  const { t } = useTranslation('calendar');
  const { openSystemSettings, openExactAlarmSettings } = useRuntime().services.notifications;
  const { permission } = useNotificationPermission();
  const choices = [...new Set([null, ...listReminderChoices(isAllDay), minutes])];
  return (
    <Card>
      <SelectRow
        icon={Notification01Icon}
        title={t('fields.reminder')}
        options={choices.map((value) => ({ value, label: describeReminder(value, isAllDay) }))}
        value={minutes}
        onChange={onChange}
      />
      {minutes !== null && permission === 'denied' && (
        <CardRow
          icon={NotificationOff01Icon}
          title={t('reminder.blockedTitle')}
          subtitle={t('reminder.blockedMessage')}
          subtitleColor="warningText"
          onPress={openSystemSettings}
        />
      )}
      {minutes !== null && openExactAlarmSettings && (
        <CardRow
          icon={AlarmClockIcon}
          title={t('reminder.exactTitle')}
          subtitle={t('reminder.exactMessage')}
          onPress={() => openExactAlarmSettings().catch(showErrorToast)}
        />
      )}
    </Card>
  );
}
