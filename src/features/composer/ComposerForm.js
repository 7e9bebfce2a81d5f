import Delete02Icon from '@hugeicons/core-free-icons/Delete02Icon';
import FloppyDiskIcon from '@hugeicons/core-free-icons/FloppyDiskIcon';
import MoreVerticalIcon from '@hugeicons/core-free-icons/MoreVerticalIcon';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { BodyEditor } from './BodyEditor';
import { ComposerToolbar } from './ComposerToolbar';
import { DraftAttachments } from './DraftAttachments';
import { FieldError } from './FieldRow';
import { HeaderFields } from './HeaderFields';
import { HistoryPreview } from './HistoryPreview';
import { SendButton } from './SendButton';
import { useSenderIdentity } from './SenderField';
import { useAttachmentEditor } from './useAttachmentEditor';
import { useComposerForm } from './useComposerForm';
import { useEditorFormatting } from './useEditorFormatting';
import { listRecipients } from '../../domain/composing/recipients';
import { HeaderButton } from '../../ui/Header';
import { showMenu } from '../../ui/overlays/overlayStore';
import { Page } from '../../ui/Page';
import { Text } from '../../ui/Text';
import { SIZES, SPACING } from '../../ui/tokens';
import { useShortcuts } from '../../ui/useShortcuts';

const EDITOR_HEIGHT = 320;
const EDITOR_HEIGHT_ABOVE_CONTENT = 128;

function getTitleKey({ history, inReplyTo }) {
  if (history?.kind === 'forward') return 'title.forward';
  return inReplyTo ? 'title.reply' : 'title.new';
}

function getFirstEmptyField(draft) {
  if (listRecipients(draft).length === 0) return 'to';
  return draft.subject === '' ? 'subject' : 'lines';
}

export function ComposerForm({ initialDraft, onBack }) {
  const { t } = useTranslation('composer');
  const { form, sendAndClose, saveAndClose, discardAndClose } = useComposerForm(initialDraft);
  const { editorProps, formatting } = useEditorFormatting();
  const [sender, history] = useWatch({ control: form.control, name: ['sender', 'history'] });
  const {
    field: { value: attachments, onChange: setAttachments },
    fieldState: { error: attachmentError },
  } = useController({ control: form.control, name: 'attachments' });
  const { addAttachments, removeAttachment, requestSend } = useAttachmentEditor(
    { ...sender, attachments },
    setAttachments,
    sendAndClose,
  );
  const identity = useSenderIdentity(sender);
  const signature = initialDraft.hasSignature && identity?.signature;
  const focusedField = getFirstEmptyField(initialDraft);
  useShortcuts({ submit: requestSend });

  function removeQuote() {
    form.setValue('answeredMessage', null);
    form.setValue('history', null);
  }

  const menuItems = [
    { label: t('saveDraft'), icon: FloppyDiskIcon, onPress: saveAndClose },
    { label: t('general:discard'), icon: Delete02Icon, isDestructive: true, onPress: discardAndClose },
  ];
  const actions = (
    <>
      <HeaderButton
        icon={MoreVerticalIcon}
        label={t('general:moreActions')}
        onPress={(event) => showMenu({ items: menuItems, event })}
      />
      <SendButton onPress={requestSend} />
    </>
  );

  return (
    <>
      <Page
        title={t(getTitleKey(initialDraft))}
        onBack={onBack}
        actions={actions}
        toolbarHeight={SIZES.control + SPACING.md}
      >
        <HeaderFields
          form={form}
          initialDraft={initialDraft}
          focusedField={focusedField}
          onSubmitSubject={() => formatting.runCommand('focus')}
        />
        <FieldError message={attachmentError?.message} />
        <DraftAttachments attachments={attachments} onRemove={removeAttachment} />
        <BodyEditor
          initialLines={initialDraft.lines}
          autoFocus={focusedField === 'lines'}
          minHeight={history || signature ? EDITOR_HEIGHT_ABOVE_CONTENT : EDITOR_HEIGHT}
          onChangeLines={(lines) => form.setValue('lines', lines)}
          {...editorProps}
        />
        {Boolean(signature) && (
          <Text variant="preview" color="secondaryText" style={styles.signature}>
            {signature}
          </Text>
        )}
        {history && <HistoryPreview history={history} onRemove={removeQuote} />}
      </Page>
      <ComposerToolbar formatting={formatting} onAttach={addAttachments} />
    </>
  );
}

const styles = StyleSheet.create({
  signature: { paddingHorizontal: SPACING.lg },
});
