type Command = () => Promise<unknown>;

// Longer than a transition and the first render that iOS waits for.
const COMMAND_TIMEOUT_MS = 3000;

// react-native-navigation never settles a command that it cannot start: on iOS
// a push from a closed screen, and on Android any command without an activity.
const runWithTimeout = async (command: Command) => {
  let timer: ReturnType<typeof setTimeout>;
  const timeout = new Promise<void>(resolve => {
    timer = setTimeout(resolve, COMMAND_TIMEOUT_MS);
  });
  await Promise.race([command(), timeout]).finally(() => clearTimeout(timer));
};

/**
 * Returns a function that runs navigation commands one at a time. UIKit drops a
 * command that arrives during a transition, as when a file is refused while
 * Analyzing is still sliding in.
 */
export const createCommandQueue = () => {
  let lastCommand = Promise.resolve();
  return (command: Command): Promise<void> => {
    const runCommand = () => runWithTimeout(command);
    lastCommand = lastCommand.then(runCommand, runCommand);
    return lastCommand;
  };
};
