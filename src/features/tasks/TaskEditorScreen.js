import { zodResolver } from '@hookform/resolvers/zod';
import Calendar03Icon from '@hugeicons/core-free-icons/Calendar03Icon';
import Note01Icon from '@hugeicons/core-free-icons/Note01Icon';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { formatDue } from './taskLabels';
import { getDueDate } from '../../domain/tasks/dueGroups';
import { createTaskText, patchTask } from '../../domain/tasks/editTask';
import { EMPTY_TASK, taskSchema } from '../../domain/tasks/taskForm';
import { Card } from '../../ui/Card';
import { CardRow } from '../../ui/CardRow';
import { showToast } from '../../ui/overlays/overlayStore';
import { Page } from '../../ui/Page';
import { DateRow } from '../../ui/pickers/DateRow';
import { FormTextField } from '../../ui/TextField';
import { CollectionRow } from '../sources/CollectionRow';
import { KIND_ICONS } from '../sources/collectionLabels';
import { MessageLinkCard } from '../sources/MessageLinkCard';
import { ObjectEditorPage } from '../sources/ObjectEditorPage';
import { ObjectPlaceholderPage } from '../sources/ObjectPlaceholderPage';
import { useEditedObject } from '../sources/useParsedObject';

function ReadOnlyTask({ fields: { title, notes, due, url }, collection, onBack }) {
  const { t } = useTranslation('tasks');
  return (
    <Page title={t('editor.title')} onBack={onBack}>
      <Card>
        <CardRow
          icon={KIND_ICONS.task}
          title={title || t('untitled')}
          subtitle={`${collection.name} · ${t('sources:readOnly')}`}
        />
        {due && <CardRow icon={Calendar03Icon} title={t('editor.dueDate')} value={formatDue(due)} />}
        {notes !== '' && <CardRow icon={Note01Icon} title={notes} />}
      </Card>
      <MessageLinkCard url={url} />
    </Page>
  );
}

function TaskForm({ object, fields: { title, notes, due, url }, collectionId }) {
  const { t } = useTranslation('tasks');
  const defaultValues = { title, notes, dueDate: getDueDate(due), collectionId };
  const form = useForm({ resolver: zodResolver(taskSchema), defaultValues });
  const { control } = form;
  const { value: dueDate, onChange: setDueDate } = useController({ control, name: 'dueDate' }).field;
  const { value: listId, onChange: setListId } = useController({ control, name: 'collectionId' }).field;

  return (
    <ObjectEditorPage
      kind="task"
      object={object}
      form={form}
      createText={(uid, values) => createTaskText(uid, { ...values, url })}
      patchText={(text, values) => patchTask(text, defaultValues, values)}
      labels={{
        title: t(object ? 'editor.title' : 'editor.newTitle'),
        delete: t('editor.delete'),
        deleted: t('results.deleted'),
      }}
      onCreated={() => showToast({ message: t('results.added') })}
    >
      <FormTextField
        control={control}
        name="title"
        label={t('editor.titleField')}
        autoFocus={!object && title === ''}
        enterKeyHint="done"
      />
      <FormTextField control={control} name="notes" label={t('editor.notes')} multiline />
      <Card>
        <DateRow
          icon={Calendar03Icon}
          title={t('editor.dueDate')}
          emptyLabel={t('groups.undated')}
          value={dueDate}
          onChange={setDueDate}
          testID="due-date"
        />
        <CollectionRow kind="task" label={t('editor.list')} value={listId} onChange={setListId} />
      </Card>
      {object && <MessageLinkCard url={url} />}
    </ObjectEditorPage>
  );
}

/** Edits the task `taskId`, or creates one from the optional `fields` in the optional list `collectionId`. */
export function TaskEditorScreen({ navigation, route }) {
  const { t } = useTranslation('tasks');
  const { taskId, fields, collectionId } = route.params ?? {};
  const { edited, query } = useEditedObject('task', taskId, { ...EMPTY_TASK, ...fields }, collectionId);

  if (!edited)
    return <ObjectPlaceholderPage title={t('editor.title')} query={query} onBack={navigation.goBack} />;
  return edited.collection?.isReadOnly ? (
    <ReadOnlyTask {...edited} onBack={navigation.goBack} />
  ) : (
    <TaskForm {...edited} />
  );
}
