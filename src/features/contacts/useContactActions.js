import { useOpenComposer } from '../composer/useOpenComposer';
import { useOpenLink } from '../message-content/useOpenLink';
import { createPhoneUrl } from '../../domain/vcard/contactLinks';

/** Returns the functions that write to an address of `contact` and call one of its numbers. */
export function useContactActions({ name }) {
  const openComposer = useOpenComposer();
  const openLink = useOpenLink();
  return {
    writeMessage: (email) =>
      openComposer({ to: [{ name: name === email ? '' : name, email: email.toLowerCase() }] }),
    callNumber: (phone) => openLink(createPhoneUrl(phone)),
  };
}
