import InboxDownloadIcon from '@hugeicons/core-free-icons/InboxDownloadIcon';
import PencilEdit01Icon from '@hugeicons/core-free-icons/PencilEdit01Icon';
import SentIcon from '@hugeicons/core-free-icons/SentIcon';
import { useState } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { SECURITY_LABELS, ServerFields } from './ServerFields';
import { MAIL_PROTOCOLS } from '../../domain/accountForms';
import { Card } from '../../ui/Card';
import { CardRow } from '../../ui/CardRow';
import { Icon } from '../../ui/Icon';

const PROTOCOL_ICONS = { imap: InboxDownloadIcon, smtp: SentIcon };

/** Summarizes the IMAP and SMTP settings of `form`, and shows their fields on request or after an error. */
export function ServerSettings({ form, title, isInitiallyEditing }) {
  const { t } = useTranslation('accounts');
  const { errors } = useFormState({ control: form.control });
  const [isEditing, setIsEditing] = useState(isInitiallyEditing);
  if (!isEditing && (errors.imap || errors.smtp)) setIsEditing(true);

  if (isEditing) {
    return MAIL_PROTOCOLS.map((protocol) => <ServerFields key={protocol} form={form} protocol={protocol} />);
  }
  return (
    <Card title={title}>
      {MAIL_PROTOCOLS.map((protocol) => {
        const { host, port, security } = form.getValues(protocol);
        return (
          <CardRow
            key={protocol}
            icon={PROTOCOL_ICONS[protocol]}
            title={t(`servers.${protocol}`)}
            subtitle={[host, port, SECURITY_LABELS[security]].join(' · ')}
            trailing={<Icon icon={PencilEdit01Icon} size={18} color="accentText" label={t('general:edit')} />}
            onPress={() => setIsEditing(true)}
            testID={`${protocol}-summary`}
          />
        );
      })}
    </Card>
  );
}
