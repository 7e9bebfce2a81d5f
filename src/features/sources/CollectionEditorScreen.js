import { zodResolver } from '@hookform/resolvers/zod';
import Alert02Icon from '@hugeicons/core-free-icons/Alert02Icon';
import CloudIcon from '@hugeicons/core-free-icons/CloudIcon';
import SmartPhone01Icon from '@hugeicons/core-free-icons/SmartPhone01Icon';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getCollectionName } from './collectionLabels';
import { DeleteCollectionCard } from './DeleteCollectionCard';
import { ObjectPlaceholderPage } from './ObjectPlaceholderPage';
import { useShownCollectionId } from './useCollectionFilter';
import { prepareCollectionEditor } from '../../database/collections/collectionEditor';
import { collectionSchema, MAX_COLLECTION_NAME_LENGTH } from '../../domain/collections/collectionForm';
import { describeError } from '../../i18n/describeError';
import { createCollection, updateCollection } from '../../sync/collections/collectionEdits';
import { Banner } from '../../ui/Banner';
import { Card } from '../../ui/Card';
import { CardRow } from '../../ui/CardRow';
import { showToast } from '../../ui/overlays/overlayStore';
import { Page } from '../../ui/Page';
import { SaveButton } from '../../ui/SaveButton';
import { SelectRow } from '../../ui/SelectRow';
import { FormTextField } from '../../ui/TextField';
import { SPACING } from '../../ui/tokens';
import { useDiscardConfirmation } from '../../ui/useDiscardConfirmation';
import { useShortcuts } from '../../ui/useShortcuts';
import { useDatabaseQuery } from '../runtime/queries';
import { useRuntime } from '../runtime/RuntimeContext';
import { ColorPicker } from '../settings/ColorPicker';

function LocationRow({ control, sources, isFixed }) {
  const { t } = useTranslation('sources');
  const { value, onChange } = useController({ control, name: 'sourceId' }).field;
  const options = [
    ...sources.map(({ id, name, dav }) => ({ value: id, label: name, description: dav?.username })),
    { value: null, label: t('onDevice') },
  ];
  const rowProps = { icon: value === null ? SmartPhone01Icon : CloudIcon, title: t('editor.location') };
  if (isFixed || options.length === 1)
    return <CardRow {...rowProps} value={options.find((option) => option.value === value)?.label} />;
  return <SelectRow {...rowProps} options={options} value={value} onChange={onChange} />;
}

function CollectionForm({ kind, collection, sources, initialValues, ...pageProps }) {
  const { t } = useTranslation('sources');
  const runtime = useRuntime();
  const [, showTaskList] = useShownCollectionId('task');
  const [key] = useState(() => runtime.services.createUuid());
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(collectionSchema),
    defaultValues: { ...initialValues, name: collection ? getCollectionName(collection, t) : '' },
  });
  const { isDirty, dirtyFields } = formState;
  const { value: color, onChange: setColor } = useController({ control, name: 'color' }).field;
  const closeEditor = useDiscardConfirmation(isDirty);

  async function saveValues(values) {
    if (!collection) {
      const collectionId = await createCollection(runtime, { ...values, kind, key });
      if (kind === 'task') showTaskList(collectionId);
      showToast({ message: t('editor.created', { name: values.name }) });
    } else if (isDirty) {
      await updateCollection(runtime, collection, {
        name: dirtyFields.name ? values.name : null,
        color: dirtyFields.color ? values.color : null,
      });
    }
  }

  const saving = useMutation({
    mutationFn: saveValues,
    onSuccess: closeEditor,
    meta: { hasInlineError: true },
  });
  const isSaving = saving.isPending || saving.isSuccess;
  const submitForm = handleSubmit((values) => saving.mutate(values));
  useShortcuts({ submit: !isSaving && submitForm });

  return (
    <Page
      {...pageProps}
      actions={<SaveButton isSaving={isSaving} onPress={submitForm} testID="save-collection" />}
    >
      {saving.error && (
        <View testID="collection-error">
          <Banner tone="danger" icon={Alert02Icon} {...describeError(saving.error)} />
        </View>
      )}
      <FormTextField
        control={control}
        name="name"
        label={t('editor.name')}
        autoFocus={!collection}
        autoComplete="off"
        maxLength={MAX_COLLECTION_NAME_LENGTH}
        enterKeyHint="done"
        testID="collection-name-field"
      />
      <Card title={t('editor.color')}>
        <View style={styles.colors}>
          <ColorPicker label={t('editor.color')} value={color} onChange={setColor} />
        </View>
      </Card>
      <Card>
        <LocationRow control={control} sources={sources} isFixed={Boolean(collection)} />
      </Card>
      {collection && !collection.isBuiltIn && !collection.isReadOnly && (
        <DeleteCollectionCard kind={kind} collection={collection} onDeleted={closeEditor} />
      )}
    </Page>
  );
}

/** Edits the collection `collectionId`, or creates one. `kind` is 'event' or 'task'. */
export function CollectionEditorScreen({ navigation, route }) {
  const { t } = useTranslation('sources');
  const { kind, collectionId } = route.params;
  const query = useDatabaseQuery(
    ['collectionEditor', kind, collectionId],
    (connection) => prepareCollectionEditor(connection, kind, collectionId),
    // A sync must not replace or close what the user is typing.
    { staleTime: 'static', gcTime: 0 },
  );
  const pageProps = {
    title: t(`editor.${collectionId ? 'edit' : 'new'}.${kind}`),
    onBack: navigation.goBack,
  };
  if (!query.data) return <ObjectPlaceholderPage query={query} {...pageProps} />;
  return <CollectionForm kind={kind} {...query.data} {...pageProps} />;
}

const styles = StyleSheet.create({ colors: { paddingTop: SPACING.md } });
