import { zodResolver } from '@hookform/resolvers/zod';
import Add01Icon from '@hugeicons/core-free-icons/Add01Icon';
import Delete02Icon from '@hugeicons/core-free-icons/Delete02Icon';
import { useState } from 'react';
import { useController, useFieldArray, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FolderPreview } from './FolderPreview';
import { RuleField } from './RuleField';
import { RULE_ICONS } from './ruleLabels';
import { useFolders, useFolderUpdate } from './useFolders';
import { insertFolder, RULE_TYPES } from '../../domain/folderRules';
import { createFolderFormSchema } from '../../domain/folderSchemas';
import { Card, SectionTitle } from '../../ui/Card';
import { CardRow } from '../../ui/CardRow';
import { ErrorState } from '../../ui/EmptyState';
import { Icon } from '../../ui/Icon';
import { requestConfirmation } from '../../ui/overlays/overlayStore';
import { Page } from '../../ui/Page';
import { SaveButton } from '../../ui/SaveButton';
import { SelectRow } from '../../ui/SelectRow';
import { ListSkeleton } from '../../ui/Skeleton';
import { FormTextField } from '../../ui/TextField';
import { useDiscardConfirmation } from '../../ui/useDiscardConfirmation';
import { useShortcuts } from '../../ui/useShortcuts';

function FolderForm({ storedFolders, folderId, initialRule = { type: 'domain', value: '' }, onBack }) {
  const { t } = useTranslation('folders');
  // The form keeps the folders that it opened with, so that saving does not change it while the screen closes.
  const [folders] = useState(storedFolders);
  const folder = folders.find(({ id }) => id === folderId);
  const otherFolders = folders.filter(({ id }) => id !== folderId);
  const { control, handleSubmit, setValue, formState } = useForm({
    resolver: zodResolver(createFolderFormSchema(otherFolders)),
    defaultValues: folder
      ? { name: folder.name, rules: folder.rules, index: folders.indexOf(folder) }
      : { name: '', rules: [initialRule], index: folders.length },
  });
  const { fields, append, remove } = useFieldArray({ control, name: 'rules' });
  const {
    field: { value: index, onChange: setIndex },
  } = useController({ control, name: 'index' });
  const closeEditor = useDiscardConfirmation(formState.isDirty);
  const { mutate: updateFolders, isPending, isSuccess } = useFolderUpdate({ onSuccess: closeEditor });
  const isSaving = isPending || isSuccess;

  const saveFolder = handleSubmit(({ name, rules }) =>
    updateFolders((stored) => insertFolder(stored, { id: folderId, name, rules }, index)),
  );
  useShortcuts({ submit: !isSaving && saveFolder });

  async function deleteFolder() {
    const isConfirmed = await requestConfirmation({
      title: t('confirmDelete.title', { name: folder.name }),
      message: t('confirmDelete.message'),
      confirmLabel: t('general:delete'),
      isDestructive: true,
    });
    if (isConfirmed) updateFolders((stored) => stored.filter(({ id }) => id !== folderId));
  }

  const orderOptions = [
    { value: 0, label: t('order.first') },
    ...otherFolders.map(({ name }, otherIndex) => ({
      value: otherIndex + 1,
      label: t('order.after', { name }),
    })),
  ];
  const saveButton = <SaveButton isSaving={isSaving} onPress={saveFolder} />;

  return (
    <Page title={t(folder ? 'editFolder' : 'newFolder')} onBack={onBack} actions={saveButton}>
      <FormTextField
        control={control}
        name="name"
        label={t('name')}
        placeholder={t('namePlaceholder')}
        autoFocus={!folder}
      />
      <SectionTitle title={t('rules')} />
      {fields.map(({ id, type }, ruleIndex) => (
        <RuleField
          key={id}
          control={control}
          index={ruleIndex}
          type={type}
          onSelectAddress={(address) =>
            setValue(`rules.${ruleIndex}.value`, address, { shouldDirty: true, shouldValidate: true })
          }
          onRemove={() => remove(ruleIndex)}
        />
      ))}
      <Card>
        {RULE_TYPES.map((type) => (
          <CardRow
            key={type}
            icon={RULE_ICONS[type]}
            title={t(`ruleTypes.${type}.add`)}
            subtitle={t(`ruleTypes.${type}.hint`)}
            trailing={<Icon icon={Add01Icon} size={20} color="accentText" />}
            onPress={() => append({ type, value: '' }, { focusName: `rules.${fields.length}.value` })}
          />
        ))}
      </Card>
      <FolderPreview control={control} precedingFolders={otherFolders.slice(0, index)} isSaving={isSaving} />
      {otherFolders.length > 0 && (
        <Card footnote={t('order.footnote')}>
          <SelectRow title={t('order.title')} options={orderOptions} value={index} onChange={setIndex} />
        </Card>
      )}
      {folder && (
        <Card>
          <CardRow icon={Delete02Icon} title={t('deleteFolder')} isDestructive onPress={deleteFolder} />
        </Card>
      )}
    </Page>
  );
}

/** Edits the folder `folderId`, or a new one, which can start with `initialRule`. */
export function FolderEditorScreen({ navigation, route }) {
  const { t } = useTranslation('folders');
  const { data: folders, error, refetch } = useFolders();
  if (folders) return <FolderForm storedFolders={folders} onBack={navigation.goBack} {...route.params} />;
  return (
    <Page title={t('title')} onBack={navigation.goBack}>
      {error ? <ErrorState error={error} onRetry={refetch} /> : <ListSkeleton />}
    </Page>
  );
}
