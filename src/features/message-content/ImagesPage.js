import Cancel01Icon from '@hugeicons/core-free-icons/Cancel01Icon';
import Image01Icon from '@hugeicons/core-free-icons/Image01Icon';
import ImageDone01Icon from '@hugeicons/core-free-icons/ImageDone01Icon';
import ImageNotFound01Icon from '@hugeicons/core-free-icons/ImageNotFound01Icon';
import { useTranslation } from 'react-i18next';

import { useImagePermissions } from './useImageAccess';
import { setImagePermission } from '../../database/imagePermissions';
import { Card } from '../../ui/Card';
import { CardRow, CardRowButton } from '../../ui/CardRow';
import { EmptyState, ErrorState } from '../../ui/EmptyState';
import { showToast } from '../../ui/overlays/overlayStore';
import { Page } from '../../ui/Page';
import { SelectRow } from '../../ui/SelectRow';
import { useDatabaseMutation } from '../runtime/queries';
import { useSetting } from '../runtime/RuntimeContext';

const DEFAULT_POLICIES = ['ask', 'always'];
const SENDER_POLICY_ICONS = { always: ImageDone01Icon, never: ImageNotFound01Icon };

export function ImagesRow({ onPress }) {
  const { t } = useTranslation('content');
  const [policy] = useSetting('imagePolicy');
  return (
    <CardRow
      icon={Image01Icon}
      title={t('settings.title')}
      value={t(`settings.policies.${policy}`)}
      onPress={onPress}
    />
  );
}

function SenderCard({ policy, permissions, onRevoke }) {
  const { t } = useTranslation('content');
  const rows = permissions.filter((permission) => permission.policy === policy);
  if (rows.length === 0) return null;
  return (
    <Card title={t(`settings.senders.${policy}`)}>
      {rows.map((permission) => (
        <CardRow
          key={permission.senderEmail}
          icon={SENDER_POLICY_ICONS[policy]}
          title={permission.senderEmail}
          titleLineCount={1}
          trailing={
            <CardRowButton
              icon={Cancel01Icon}
              label={t('settings.revoke', permission)}
              color="secondaryText"
              onPress={() => onRevoke(permission)}
            />
          }
        />
      ))}
    </Card>
  );
}

export function ImagesPage({ onBack }) {
  const { t } = useTranslation('content');
  const [defaultPolicy, setDefaultPolicy] = useSetting('imagePolicy');
  const { data: permissions, error, refetch } = useImagePermissions();
  const { mutate: savePermission } = useDatabaseMutation(setImagePermission);

  function revokePermission(permission) {
    const action = { label: t('general:undo'), onPress: () => savePermission(permission) };
    const onSuccess = () => showToast({ message: t('settings.revoked', permission), action });
    savePermission({ ...permission, policy: null }, { onSuccess });
  }

  return (
    <Page title={t('settings.title')} onBack={onBack}>
      <Card footnote={t('settings.explanation')}>
        <SelectRow
          icon={Image01Icon}
          title={t('settings.defaultPolicy')}
          options={DEFAULT_POLICIES.map((value) => ({ value, label: t(`settings.policies.${value}`) }))}
          value={defaultPolicy}
          onChange={setDefaultPolicy}
        />
      </Card>
      {error && <ErrorState error={error} onRetry={refetch} />}
      {permissions?.length === 0 && (
        <EmptyState
          icon={ImageDone01Icon}
          title={t('settings.emptyTitle')}
          message={t('settings.emptyMessage')}
        />
      )}
      {Object.keys(SENDER_POLICY_ICONS).map((policy) => (
        <SenderCard
          key={policy}
          policy={policy}
          permissions={permissions ?? []}
          onRevoke={revokePermission}
        />
      ))}
    </Page>
  );
}
