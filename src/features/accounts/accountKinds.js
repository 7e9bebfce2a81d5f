import Mail01Icon from '@hugeicons/core-free-icons/Mail01Icon';
import ServerStack01Icon from '@hugeicons/core-free-icons/ServerStack01Icon';

export const ACCOUNT_KIND_ICONS = { imap: Mail01Icon, vendor: ServerStack01Icon };
