import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

/**
 * @typedef {object} ComposerRequest Without any property, the Composer opens an empty message.
 * @property {{name: string, email: string}[]} [to]
 * @property {string} [subject]
 * @property {string} [mailtoUrl]
 * @property {number} [accountId] The default is the account that the list shows.
 * @property {number} [forwardedMessageId]
 * @property {string} [draftId]
 * @property {number} [draftMessageId] A draft that only the server has.
 * @property {import('../../domain/composing/drafts').Draft} [draft] A draft that may not be stored yet.
 */

/** @returns {(request?: ComposerRequest) => void} */
export function useOpenComposer() {
  const navigation = useNavigation();
  return useCallback((request = {}) => navigation.navigate('Composer', request), [navigation]);
}
