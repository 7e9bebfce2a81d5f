/**
 * The bindings of each command, grouped as in the help sheet. A space separates the keys of a sequence. The label
 * of a command is `desktop:commands.NAME`. Commands can share a key when they belong to different screens or states.
 */
export const KEYMAP = {
  general: {
    create: ['c'],
    search: ['/'],
    submit: ['Mod+Enter'],
    undo: ['z', 'Mod+z'],
    back: ['Escape'],
    showHelp: ['?'],
  },
  list: {
    nextConversation: ['j', 'ArrowDown'],
    previousConversation: ['k', 'ArrowUp'],
    openConversation: ['o', 'Enter'],
    nextFolder: ['ArrowRight'],
    previousFolder: ['ArrowLeft'],
    toggleSelection: ['x'],
    selectAll: ['Mod+a'],
    refresh: ['Shift+n'],
  },
  conversation: {
    focusReply: ['Enter'],
    reply: ['r'],
    replyAll: ['a'],
    forward: ['f'],
    toggleStar: ['s'],
    find: ['Mod+f'],
    scrollDown: ['Space'],
    scrollUp: ['Shift+Space'],
  },
  calendar: {
    nextPeriod: ['j', 'ArrowRight'],
    previousPeriod: ['k', 'ArrowLeft'],
    showToday: ['t'],
    showWeek: ['w'],
    showMonth: ['m'],
    showYear: ['y'],
  },
  triage: {
    archive: ['e'],
    restore: ['Shift+e'],
    delete: ['#', 'Delete'],
    markSpam: ['!'],
    toggleRead: ['u'],
    togglePin: ['p'],
    toggleMute: ['m'],
    move: ['v'],
    editFolder: ['l'],
  },
  navigation: {
    goToMail: ['g i'],
    goToUnread: ['g u'],
    goToStarred: ['g s'],
    goToDrafts: ['g d'],
    goToArchive: ['g a'],
    goToCalendar: ['g c'],
    goToTasks: ['g t'],
    goToContacts: ['g p'],
    goToSettings: ['g ,'],
  },
};

/** The commands that repeat while their key is held. Holding E must not archive one conversation after another. */
const REPEATING_COMMANDS = [
  'nextConversation',
  'previousConversation',
  'nextPeriod',
  'previousPeriod',
  'scrollDown',
  'scrollUp',
];
const SEQUENCE_PREFIX = 'g';
const SEQUENCE_TIMEOUT_MS = 2000;

const COMMAND_BINDINGS = Object.values(KEYMAP).flatMap(Object.entries);

/** Returns a function that lists the commands of each key press. It remembers the start of a sequence. */
export function createCommandMatcher() {
  let sequenceDeadline = 0;
  return function matchCommands(keyName, isRepeat) {
    const binding = Date.now() < sequenceDeadline ? `${SEQUENCE_PREFIX} ${keyName}` : keyName;
    sequenceDeadline = keyName === SEQUENCE_PREFIX ? Date.now() + SEQUENCE_TIMEOUT_MS : 0;
    return COMMAND_BINDINGS.filter(([, bindings]) => bindings.includes(binding))
      .map(([command]) => command)
      .filter((command) => !isRepeat || REPEATING_COMMANDS.includes(command));
  };
}
