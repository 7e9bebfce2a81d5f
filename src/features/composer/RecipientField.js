import { useRef } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Platform, Pressable, StyleSheet, View } from 'react-native';

import { getFieldRecipients } from './composerValues';
import { FieldError, FieldRow } from './FieldRow';
import { RecipientChip } from './RecipientChip';
import { suggestRecipients } from '../../database/composing/recipientSuggestions';
import {
  endsWithSeparator,
  isValidAddress,
  mergeRecipients,
  parseRecipients,
} from '../../domain/composing/recipients';
import { getDisplayName } from '../../i18n/names';
import { Avatar } from '../../ui/Avatar';
import { CardRow } from '../../ui/CardRow';
import { TextInput } from '../../ui/TextInput';
import { SIZES, SPACING } from '../../ui/tokens';
import { useDatabaseQuery } from '../runtime/queries';

const MAX_SEARCH_LENGTH = 100;
const CHIP_GAP = SPACING.xs;
const EMPTY_INPUT_WIDTH = 4;

const containsAddress = (text) => parseRecipients(text).some(({ email }) => isValidAddress(email));

function useSuggestions({ recipients, text }) {
  const searchText = text.trim().toLowerCase().slice(0, MAX_SEARCH_LENGTH);
  const excludedEmails = [...recipients.map(({ email }) => email), searchText];
  const { data = [], isPlaceholderData } = useDatabaseQuery(
    ['recipientSuggestions', searchText, excludedEmails],
    (connection) => (searchText ? suggestRecipients(connection, searchText, excludedEmails) : []),
    { placeholderData: (previous) => previous, gcTime: 0 },
  );
  return { suggestions: searchText ? data : [], isCurrent: !isPlaceholderData };
}

/** To, Cc or Bcc: chips, an input and completions. `trailing` is a control at the row's end. */
export function RecipientField({ control, name, autoFocus, trailing, onSubmitEmpty }) {
  const { t } = useTranslation('composer');
  const inputRef = useRef(null);
  const {
    field: { value, onChange, ref: registerInput },
    fieldState: { error },
  } = useController({ control, name });
  const { recipients, text } = value;
  const { suggestions, isCurrent } = useSuggestions(value);

  const commitText = (newText) =>
    onChange({ recipients: getFieldRecipients({ recipients, text: newText }), text: '' });
  const listOthers = (list, recipient) => list.filter(({ email }) => email !== recipient.email);

  function changeAndFocus(newValue) {
    onChange(newValue);
    inputRef.current?.focus();
  }

  function acceptSuggestion({ name: personName, email }) {
    changeAndFocus({ recipients: mergeRecipients(recipients, [{ name: personName, email }]), text: '' });
  }

  function handleTextChange(newText) {
    const isPasted = text === '' && containsAddress(newText);
    if (isPasted || endsWithSeparator(newText)) commitText(newText);
    else onChange({ recipients, text: newText });
  }

  function handleSubmit() {
    if (text.trim() === '') onSubmitEmpty();
    else if (isCurrent && suggestions.length > 0 && !containsAddress(text)) acceptSuggestion(suggestions[0]);
    else commitText(text);
  }

  function handleKeyPress({ nativeEvent }) {
    if (nativeEvent.key === 'Backspace' && text === '' && recipients.length > 0)
      onChange({ recipients: recipients.slice(0, -1), text });
  }

  return (
    <View>
      <FieldRow label={t(`fields.${name}`)}>
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={() => inputRef.current?.focus()}
          style={styles.chips}
        >
          {recipients.map((recipient) => (
            <RecipientChip
              key={recipient.email}
              recipient={recipient}
              onEdit={() =>
                changeAndFocus({
                  recipients: listOthers(getFieldRecipients(value), recipient),
                  text: recipient.email,
                })
              }
              onRemove={() => onChange({ recipients: listOthers(recipients, recipient), text })}
            />
          ))}
          <TextInput
            ref={(input) => {
              inputRef.current = input;
              registerInput(input);
            }}
            aria-label={t(`fields.${name}`)}
            aria-invalid={Boolean(error)}
            autoFocus={autoFocus}
            autoCapitalize="none"
            autoComplete="off"
            autoCorrect={false}
            // A browser's e-mail input hides spaces from its value, and names contain them.
            inputMode={Platform.select({ web: 'text', default: 'email' })}
            enterKeyHint="next"
            {...Platform.select({ web: { blurOnSubmit: false }, default: { submitBehavior: 'submit' } })}
            value={text}
            onChangeText={handleTextChange}
            onKeyPress={handleKeyPress}
            onSubmitEditing={handleSubmit}
            // A click on a suggestion blurs the input first.
            onBlur={() => text !== '' && suggestions.length === 0 && commitText(text)}
            style={[styles.input, text !== '' && styles.filledInput]}
          />
        </Pressable>
        {trailing}
      </FieldRow>
      <FieldError message={error?.message} />
      {suggestions.map((person) => (
        <CardRow
          key={person.email}
          leading={
            <Avatar name={getDisplayName(person)} seed={person.email} photoUri={person.photoUri} size={36} />
          }
          title={getDisplayName(person)}
          subtitle={person.name && person.email}
          trailing={null}
          onPress={() => acceptSuggestion(person)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: CHIP_GAP,
    paddingRight: EMPTY_INPUT_WIDTH + CHIP_GAP,
    cursor: 'auto',
  },
  // The negative margin keeps the empty input on the line of the last chip, even when that fills the line.
  input: {
    flexGrow: 1,
    width: EMPTY_INPUT_WIDTH,
    marginRight: -(EMPTY_INPUT_WIDTH + CHIP_GAP),
    minHeight: SIZES.touchTarget,
    padding: 0,
  },
  filledInput: { width: 160, marginRight: 0 },
});
