import ArrowDown01Icon from '@hugeicons/core-free-icons/ArrowDown01Icon';
import { useMutation } from '@tanstack/react-query';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FieldRow } from './FieldRow';
import { copyAttachmentFiles, deleteAttachmentFiles } from '../../sync/drafts/attachmentFiles';
import { Icon } from '../../ui/Icon';
import { showMenu } from '../../ui/overlays/overlayStore';
import { Text } from '../../ui/Text';
import { RADII, SIZES, SPACING } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { useIdentities } from '../accounts/useAccounts';
import { useRuntime } from '../runtime/RuntimeContext';

const renderColor = (identity) => <View style={[styles.color, { backgroundColor: identity?.color }]} />;

/** Returns the identity of a form's `sender` value, if it still exists. */
export function useSenderIdentity({ accountId, senderAddress }) {
  return useIdentities().data?.find(
    (identity) => identity.accountId === accountId && identity.address === senderAddress,
  );
}

export function SenderField({ form }) {
  const { t } = useTranslation('composer');
  const runtime = useRuntime();
  const { data: identities = [] } = useIdentities();
  const { value: sender, onChange } = useController({ control: form.control, name: 'sender' }).field;
  const selectedIdentity = useSenderIdentity(sender);

  // Removing an account deletes its directory, so the files follow the draft to its new account.
  const { mutate: selectIdentity } = useMutation({
    async mutationFn({ accountId, address }) {
      const attachments = accountId === sender.accountId ? [] : form.getValues('attachments');
      if (attachments.length > 0)
        form.setValue('attachments', await copyAttachmentFiles(runtime, attachments, accountId));
      onChange({ accountId, senderAddress: address });
      await deleteAttachmentFiles(runtime, attachments);
    },
  });

  const items = identities.map((identity) => ({
    label: identity.address,
    leading: renderColor(identity),
    isSelected: identity === selectedIdentity,
    onPress: () => selectIdentity(identity),
  }));

  return (
    <Touchable
      aria-label={`${t('fields.from')}: ${sender.senderAddress}`}
      onPress={(event) => showMenu({ title: t('fields.from'), items, event })}
    >
      <FieldRow label={t('fields.from')}>
        <View style={styles.value}>
          {renderColor(selectedIdentity)}
          <Text numberOfLines={1} style={styles.address}>
            {sender.senderAddress}
          </Text>
          <Icon icon={ArrowDown01Icon} size={18} color="secondaryText" />
        </View>
      </FieldRow>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  value: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: SIZES.touchTarget,
    paddingRight: SPACING.md,
  },
  color: { width: 10, height: 10, borderRadius: RADII.full },
  address: { flex: 1 },
});
