import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { isMailtoUrl } from '../../domain/composing/mailto';
import { useRuntime } from '../runtime/RuntimeContext';

/** Opens a Composer for each mailto: link from the system, above any message that is being written. */
export function useMailtoLinks() {
  const navigation = useNavigation();
  const { incomingLinks } = useRuntime().services;
  useEffect(
    () =>
      incomingLinks.subscribe((url) => {
        if (isMailtoUrl(url)) navigation.dispatch(StackActions.push('Composer', { mailtoUrl: url }));
      }),
    [incomingLinks, navigation],
  );
}
