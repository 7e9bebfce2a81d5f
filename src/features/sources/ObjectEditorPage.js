import Delete02Icon from '@hugeicons/core-free-icons/Delete02Icon';
import { useNavigation } from '@react-navigation/native';

import { ObjectSyncNotice } from './ObjectSyncNotice';
import { useDefaultCollectionId } from './useCollections';
import { useObjectDeletion } from './useObjectDeletion';
import { patchObject, saveObject } from '../../database/collections/objects';
import { Card } from '../../ui/Card';
import { CardRow } from '../../ui/CardRow';
import { Page } from '../../ui/Page';
import { SaveButton } from '../../ui/SaveButton';
import { useDiscardConfirmation } from '../../ui/useDiscardConfirmation';
import { useShortcuts } from '../../ui/useShortcuts';
import { useDatabaseMutation } from '../runtime/queries';
import { useRuntime } from '../runtime/RuntimeContext';

/**
 * Saves and deletes for an editor whose `form` has the field `collectionId`. `object` is undefined for a new one.
 * @param {{createText: (uid: string, values: object) => string, patchText: (text: string, values: object) => string,
 *   labels: {title: string, delete: string, deleted: string}}} props
 */
export function ObjectEditorPage({ kind, object, form, createText, patchText, labels, onCreated, children }) {
  const navigation = useNavigation();
  const { createUuid } = useRuntime().services;
  const [, rememberCollectionId] = useDefaultCollectionId(kind);
  const closeEditor = useDiscardConfirmation(form.formState.isDirty);
  const deleteObject = useObjectDeletion(labels.deleted, closeEditor);

  function writeObject(connection, values) {
    const { collectionId } = values;
    if (object) return patchObject(connection, object, (text) => patchText(text, values), collectionId);
    return saveObject(connection, { kind, collectionId, text: createText(createUuid(), values) });
  }

  const {
    mutate: saveValues,
    isPending,
    isSuccess,
  } = useDatabaseMutation(writeObject, {
    onSuccess(objectId, { collectionId }) {
      closeEditor();
      if (object) return;
      rememberCollectionId(collectionId);
      onCreated(objectId);
    },
  });

  const isSaving = isPending || isSuccess;
  const submitForm = form.handleSubmit((values) => saveValues(values));
  useShortcuts({ submit: !isSaving && submitForm });

  const saveButton = <SaveButton isSaving={isSaving} onPress={submitForm} testID={`save-${kind}`} />;
  return (
    <Page title={labels.title} onBack={navigation.goBack} actions={saveButton}>
      <ObjectSyncNotice object={object} onDiscarded={closeEditor} />
      {children}
      {object && (
        <Card>
          <CardRow
            isDestructive
            icon={Delete02Icon}
            title={labels.delete}
            onPress={() => deleteObject(object.id)}
          />
        </Card>
      )}
    </Page>
  );
}
