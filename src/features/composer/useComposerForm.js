import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { convertDraftToValues, convertValuesToFields, validateValues } from './composerValues';
import { useOpenComposer } from './useOpenComposer';
import { saveDraft, saveOrDeleteDraft } from '../../database/composing/drafts';
import { hasSendableBody, hasUserContent, reviseDraft } from '../../domain/composing/drafts';
import { RECIPIENT_FIELDS } from '../../domain/composing/recipients';
import { discardDraft } from '../../sync/drafts/discardDrafts';
import { queueDraft } from '../../sync/outbox/queueMessage';
import { requestConfirmation, showErrorToast, showToast } from '../../ui/overlays/overlayStore';
import { useCloseConfirmation } from '../../ui/useCloseConfirmation';
import { useDiscardConfirmation } from '../../ui/useDiscardConfirmation';
import { useWithdrawItem } from '../outbox/useWithdrawItem';
import { useRuntime } from '../runtime/RuntimeContext';

const HEADER_FIELDS = [...RECIPIENT_FIELDS, 'subject'];

/** Returns the Composer's form and actions. Every change is written to the database at once. */
export function useComposerForm(initialDraft) {
  const { t } = useTranslation('composer');
  const runtime = useRuntime();
  const navigation = useNavigation();
  const openComposer = useOpenComposer();
  const withdrawWithConfirmation = useWithdrawItem();
  const form = useForm({ defaultValues: convertDraftToValues(initialDraft), resolver: validateValues });
  const draftRef = useRef(initialDraft);
  // An input can report a last change while the screen slides away.
  const isClosingRef = useRef(false);
  const [hasFailedSave, setHasFailedSave] = useState(false);
  const closeScreen = useDiscardConfirmation(hasFailedSave);
  const [isSaving, setIsSaving] = useState(false);
  useCloseConfirmation(isSaving);

  const storeChange = useEffectEvent(async ({ name, values }) => {
    if (isClosingRef.current) return;
    const fields = convertValuesToFields(values);
    const draft = reviseDraft(draftRef.current, {
      ...fields,
      conversationId: fields.accountId === initialDraft.accountId ? initialDraft.conversationId : null,
      hasEditedHeaders: draftRef.current.hasEditedHeaders || HEADER_FIELDS.includes(name),
    });
    draftRef.current = draft;
    setIsSaving(true);
    try {
      await runtime.database.write((connection) => saveOrDeleteDraft(connection, draft));
      setHasFailedSave(false);
    } catch (error) {
      setHasFailedSave(true);
      showErrorToast(error);
    }
    if (draftRef.current === draft) setIsSaving(false);
  });

  const announceSavedDraft = useEffectEvent(() => {
    const isSaved = draftRef.current !== initialDraft && hasUserContent(draftRef.current) && !hasFailedSave;
    if (isSaved && !isClosingRef.current) showToast({ message: t('draftSaved') });
  });

  useEffect(
    () => form.subscribe({ formState: { values: true }, callback: (change) => storeChange(change) }),
    [form],
  );
  useEffect(() => navigation.addListener('beforeRemove', () => announceSavedDraft()), [navigation]);
  useEffect(() => runtime.draftSync.retainDraft(initialDraft.id), [runtime, initialDraft.id]);

  /** Runs `write(draft)` at most once, and closes the screen when it succeeds. */
  const { mutate: closeAfter } = useMutation({
    async mutationFn(write) {
      if (isClosingRef.current) return;
      isClosingRef.current = true;
      await write(draftRef.current);
      closeScreen();
    },
    onError() {
      isClosingRef.current = false;
    },
  });

  async function queueWithUndo(draft) {
    const item = await queueDraft(runtime, draft);
    const undoSend = async () =>
      (await withdrawWithConfirmation(item)) && openComposer({ draftId: draft.id });
    const message = t(runtime.services.connectivity.isOnline() ? 'queued' : 'outbox.notes.offline');
    showToast({ message, action: { label: t('general:undo'), onPress: undoSend } });
  }

  async function sendValidDraft() {
    const draft = draftRef.current;
    const isEmpty = !hasSendableBody(draft) && draft.history?.kind !== 'forward';
    if (!isEmpty || (await requestConfirmation(t('confirmEmpty', { returnObjects: true }))))
      closeAfter(queueWithUndo);
  }

  async function saveWithToast(draft) {
    await runtime.database.write((connection) => saveDraft(connection, draft));
    showToast({ message: t('draftSaved') });
    runtime.draftSync.syncDrafts();
  }

  return {
    form,
    sendAndClose: () => form.handleSubmit(sendValidDraft)(),
    saveAndClose: () => closeAfter(saveWithToast),

    async discardAndClose() {
      const confirmation = { ...t('confirmDiscard', { returnObjects: true }), isDestructive: true };
      if (hasUserContent(draftRef.current) && !(await requestConfirmation(confirmation))) return;
      closeAfter((draft) => discardDraft(runtime, draft.id));
    },
  };
}
