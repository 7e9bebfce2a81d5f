/** The conversation actions of each command. A menu has at most one of each list. */
const ACTION_NAMES_BY_COMMAND = {
  archive: ['archive'],
  restore: ['unarchive', 'restore', 'notSpam'],
  delete: ['delete', 'deleteForever'],
  markSpam: ['spam'],
  toggleRead: ['markRead', 'markUnread'],
  togglePin: ['pin', 'unpin'],
  toggleMute: ['mute', 'unmute'],
  move: ['move'],
  editFolder: ['folder'],
  find: ['search'],
};

/** Returns the shortcut handlers that press the `menuItems` of conversations. */
export function createTriageHandlers(menuItems) {
  return Object.fromEntries(
    Object.entries(ACTION_NAMES_BY_COMMAND).map(([command, names]) => [
      command,
      menuItems.find(({ name }) => names.includes(name))?.onPress,
    ]),
  );
}
