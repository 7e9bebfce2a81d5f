/** Runs files through the production parsing and grouping code, and prints one JSON object per line. */
import { inspectCalendar } from './calendar';
import { inspectContacts } from './contacts';
import { inspectMailbox } from './mailbox';
import { runPythonCommand } from './python';
import { inspectRules } from './rules';

/** Each takes the remaining arguments and returns the objects to print. */
const COMMANDS = {
  autoconfig: (commandArguments) => runPythonCommand('autoconfig', commandArguments),
  calendar: inspectCalendar,
  contacts: inspectContacts,
  mailbox: inspectMailbox,
  message: (commandArguments) => runPythonCommand('message', commandArguments),
  rules: inspectRules,
};

async function runCommand([kind, ...commandArguments]) {
  if (!Object.hasOwn(COMMANDS, kind)) throw new Error(`usage: inspect {${Object.keys(COMMANDS)}} ...`);
  // npm runs scripts in the project root, but paths are relative to where the user typed them.
  process.chdir(process.env.INIT_CWD ?? '.');
  for (const result of await COMMANDS[kind](commandArguments)) console.log(JSON.stringify(result));
}

runCommand(process.argv.slice(2)).catch((error) => {
  console.error(error.message);
  process.exitCode = 1;
});
