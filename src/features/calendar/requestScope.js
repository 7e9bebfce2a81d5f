import { i18n } from '../../i18n';
import { requestChoice } from '../../ui/overlays/overlayStore';

/**
 * Asks to which of `scopes` of a repeating event an `action` ('save' or 'delete') applies.
 * Resolves with null when the user cancels.
 */
export function requestScope(action, scopes) {
  return requestChoice({
    title: i18n.t(`calendar:scope.${action}Title`),
    message: i18n.t(`calendar:scope.${action}Message`),
    actions: scopes.map((value) => ({
      value,
      label: i18n.t(`calendar:scope.${value}`),
      variant: action === 'delete' ? 'dangerSecondary' : 'primary',
    })),
  });
}
