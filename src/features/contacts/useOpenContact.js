import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

/** Returns the function that opens a contact above the current screen. */
export function useOpenContact() {
  const navigation = useNavigation();
  return useCallback((contactId) => navigation.navigate('Contact', { contactId }), [navigation]);
}
