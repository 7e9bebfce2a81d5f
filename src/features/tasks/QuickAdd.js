import Add01Icon from '@hugeicons/core-free-icons/Add01Icon';
import ArrowUp02Icon from '@hugeicons/core-free-icons/ArrowUp02Icon';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatDue } from './taskLabels';
import { createObject } from '../../database/collections/objects';
import { getRelativeDate } from '../../domain/tasks/dueGroups';
import { createTaskText } from '../../domain/tasks/editTask';
import { Button } from '../../ui/Button';
import { Icon } from '../../ui/Icon';
import { IconButton } from '../../ui/IconButton';
import { showToast } from '../../ui/overlays/overlayStore';
import { DateSheet } from '../../ui/pickers/DateSheet';
import { TextInput } from '../../ui/TextInput';
import { createThemedStyles } from '../../ui/theme';
import { RADII, SIZES, SPACING } from '../../ui/tokens';
import { useCloseConfirmation } from '../../ui/useCloseConfirmation';
import { useDatabaseMutation } from '../runtime/queries';
import { useRuntime } from '../runtime/RuntimeContext';
import { usePreferredCollectionIds } from '../sources/useCollections';

function DueDateChoices({ value, onChange }) {
  const { t } = useTranslation('tasks');
  const styles = useStyles();
  const [isPicking, setIsPicking] = useState(false);
  const shortcutDates = [getRelativeDate(0), getRelativeDate(1)];
  const isOtherDate = value !== null && !shortcutDates.includes(value);
  return (
    <View style={styles.choices}>
      {shortcutDates.map((date) => (
        <Button
          key={date}
          isCompact
          style={styles.choice}
          role="checkbox"
          aria-checked={date === value}
          variant={date === value ? 'primary' : 'secondary'}
          label={formatDue(date)}
          onPress={() => onChange(date === value ? null : date)}
        />
      ))}
      <Button
        isCompact
        variant={isOtherDate ? 'primary' : 'secondary'}
        label={isOtherDate ? formatDue(value) : t('quickAdd.pickDate')}
        onPress={() => setIsPicking(true)}
        style={styles.choice}
      />
      <DateSheet
        title={t('editor.dueDate')}
        value={value}
        onChange={onChange}
        clearLabel={t('groups.undated')}
        isOpen={isPicking}
        onClose={() => setIsPicking(false)}
      />
    </View>
  );
}

/** Adds tasks one after another, and keeps the keyboard open. While `isHidden` it keeps what was typed. */
export function QuickAdd({ collectionId, isHidden }) {
  const { t } = useTranslation('tasks');
  const styles = useStyles();
  const { createUuid } = useRuntime().services;
  const preferredIds = usePreferredCollectionIds('task', collectionId);
  const inputRef = useRef(null);
  const [title, setTitle] = useState('');
  const [dueDate, setDueDate] = useState(null);
  const [isFocused, setIsFocused] = useState(false);
  const hasTitle = title.trim() !== '';
  useCloseConfirmation(hasTitle);

  const { mutate: createTask } = useDatabaseMutation(
    (connection, values) =>
      createObject(connection, 'task', createTaskText(createUuid(), values), preferredIds),
    {
      onSuccess: () => showToast({ message: t('results.added') }),
      onError: (_error, values) => setTitle(values.title),
    },
  );

  function submitTask() {
    if (!hasTitle) return inputRef.current.blur();
    createTask({ title, dueDate });
    setTitle('');
    setDueDate(null);
  }

  return (
    <View style={[styles.card, isFocused && styles.focusedCard, isHidden && styles.hiddenCard]}>
      <View style={styles.inputRow}>
        <Icon icon={Add01Icon} color="accentText" />
        <TextInput
          ref={inputRef}
          aria-label={t('quickAdd.placeholder')}
          placeholder={t('quickAdd.placeholder')}
          value={title}
          onChangeText={setTitle}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          onSubmitEditing={submitTask}
          enterKeyHint="done"
          submitBehavior="submit"
          // react-native-web does not know submitBehavior.
          blurOnSubmit={false}
          style={styles.input}
          testID="quick-add"
        />
        {hasTitle && (
          <IconButton
            icon={ArrowUp02Icon}
            label={t('quickAdd.submit')}
            color="onAccent"
            fill="accentFill"
            size={SIZES.touchTarget}
            onPress={submitTask}
          />
        )}
      </View>
      {hasTitle && <DueDateChoices value={dueDate} onChange={setDueDate} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    marginHorizontal: SIZES.gutter,
    borderWidth: 1.5,
    borderColor: colors.surface,
    borderRadius: RADII.xl,
    backgroundColor: colors.surface,
  },
  focusedCard: { borderColor: colors.accentText },
  hiddenCard: { display: 'none' },
  inputRow: { flexDirection: 'row', alignItems: 'center', paddingLeft: 14, paddingRight: 2 },
  input: { flex: 1, minHeight: SIZES.control, paddingHorizontal: 15 },
  choice: { flexGrow: 1 },
  choices: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.sm,
    padding: SPACING.sm,
    paddingTop: SPACING.xs,
  },
}));
