import type {Navigator} from '../services/Navigator';

/** Drops a command issued during the screen's previous one, as by a double tap. */
export const ignoreRepeatedCommands = (navigator: Navigator): Navigator => {
  let isTransitioning = false;

  const runCommand = async (command: () => Promise<void>) => {
    if (isTransitioning) {
      return;
    }
    isTransitioning = true;
    try {
      await command();
    } finally {
      isTransitioning = false;
    }
  };

  return {
    ...navigator,
    openScreen: route => runCommand(() => navigator.openScreen(route)),
    replaceScreen: route => runCommand(() => navigator.replaceScreen(route)),
    closeScreen: () => runCommand(() => navigator.closeScreen()),
  };
};
