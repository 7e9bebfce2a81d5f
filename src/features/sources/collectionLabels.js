import Calendar03Icon from '@hugeicons/core-free-icons/Calendar03Icon';
import CheckmarkCircle02Icon from '@hugeicons/core-free-icons/CheckmarkCircle02Icon';
import UserMultipleIcon from '@hugeicons/core-free-icons/UserMultipleIcon';

export const KIND_ICONS = { event: Calendar03Icon, task: CheckmarkCircle02Icon, contact: UserMultipleIcon };

export function getCollectionName({ name }, t) {
  return name || t('sources:onDevice');
}

/** Returns where the collection is stored, or undefined when its name already says so. */
export function describeCollectionLocation({ name, sourceName }, t) {
  return sourceName ?? (name ? t('sources:onDevice') : undefined);
}
