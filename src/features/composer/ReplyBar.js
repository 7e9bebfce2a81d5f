import Add01Icon from '@hugeicons/core-free-icons/Add01Icon';
import { memo, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AnsweredMessagePreview } from './AnsweredMessagePreview';
import { DraftAttachments } from './DraftAttachments';
import { ReplyInput } from './ReplyInput';
import { ReplyRecipientLine } from './ReplyRecipientLine';
import { SendButton } from './SendButton';
import { ServerDraftBanner } from './ServerDraftBanner';
import { useAttachmentEditor } from './useAttachmentEditor';
import { useOpenComposer } from './useOpenComposer';
import { useReplyEditor } from './useReplyEditor';
import { findSendProblem, hasSendableBody, NEW_SUBJECT_FIELDS } from '../../domain/composing/drafts';
import { HeaderButton } from '../../ui/Header';
import { SIZES, SPACING } from '../../ui/tokens';
import { SHORTCUT_PRIORITIES, useShortcuts } from '../../ui/useShortcuts';

function ReplyControls({ editor, conversation, latestMessage, selectedReply }) {
  const { t } = useTranslation('composer');
  const openComposer = useOpenComposer();
  const inputRef = useRef(null);
  const { draft, changeDraft } = editor;
  const { addAttachments, removeAttachment, requestSend } = useAttachmentEditor(
    draft,
    (attachments) => changeDraft({ attachments }),
    sendReply,
  );
  const { answeredMessage } = draft;
  const hasPreview = answeredMessage && (selectedReply || answeredMessage.id !== latestMessage?.id);

  useShortcuts({ focusReply: () => inputRef.current?.focus() }, SHORTCUT_PRIORITIES.detailPane);
  useEffect(() => {
    if (selectedReply) inputRef.current?.focus();
  }, [selectedReply]);

  function expandDraft(changes) {
    openComposer({ draft: editor.getRevisedDraft(changes) });
    editor.clearChoice();
  }

  function sendReply() {
    if (!hasSendableBody(draft)) inputRef.current?.focus();
    else if (findSendProblem(draft)) expandDraft();
    else editor.sendReply();
  }

  return (
    <View>
      <ServerDraftBanner conversationId={conversation.id} />
      {hasPreview && (
        <AnsweredMessagePreview message={answeredMessage} onClear={editor.answerLatestMessage} />
      )}
      <DraftAttachments attachments={draft.attachments} isCompact onRemove={removeAttachment} />
      <ReplyRecipientLine
        editor={editor}
        conversation={conversation}
        onExpand={() => expandDraft()}
        onNewSubject={() => expandDraft(NEW_SUBJECT_FIELDS)}
      />
      <View style={styles.controls}>
        <HeaderButton icon={Add01Icon} label={t('attachments.attach')} onPress={() => addAttachments()} />
        <ReplyInput
          ref={inputRef}
          lines={draft.lines}
          onChangeLines={(lines) => changeDraft({ lines })}
          onExpand={() => expandDraft()}
          onSend={requestSend}
        />
        <SendButton onPress={requestSend} />
      </View>
    </View>
  );
}

/** `selectedReply` is the bubble that the user chose to answer, as `{message, mode}`, or null. */
export const ReplyBar = memo(function ReplyBar({ onClearSelectedReply, ...props }) {
  const editor = useReplyEditor({ ...props, onClearSelectedReply });
  return editor ? <ReplyControls editor={editor} {...props} /> : <View style={styles.placeholder} />;
});

const styles = StyleSheet.create({
  placeholder: { height: SIZES.touchTarget + SIZES.control },
  controls: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.sm },
});
