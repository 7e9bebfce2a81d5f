import AtIcon from '@hugeicons/core-free-icons/AtIcon';
import Globe02Icon from '@hugeicons/core-free-icons/Globe02Icon';

import { i18n } from '../../i18n';

export const RULE_ICONS = { domain: Globe02Icon, recipient: AtIcon };

export function describeRule({ type, value }) {
  return i18n.t(`folders:ruleTypes.${type}.summary`, { value });
}
