import uniqueId from 'lodash/uniqueId';
import type {
  NavigationButtonId,
  Navigator,
  Route,
} from '../../services/Navigator';
import {createEmitter} from '../createEmitter';

export interface StackEntry {
  key: string;
  route: Route;
  navigator: Navigator;
  pressButton(buttonId: NavigationButtonId): void;
}

/** The open screens, from Home to the visible one. A modal is pushed like any other. */
export const createStack = () => {
  const changes = createEmitter();

  const setEntries = (nextEntries: StackEntry[]) => {
    entries = nextEntries;
    changes.emit();
  };

  const createEntry = (route: Route): StackEntry => {
    const key = uniqueId(route.name);
    const buttonPresses = createEmitter<NavigationButtonId>();
    const navigator: Navigator = {
      openScreen: async nextRoute =>
        setEntries([...entries, createEntry(nextRoute)]),
      replaceScreen: async nextRoute =>
        setEntries([entries[0], createEntry(nextRoute)]),
      closeScreen: async () =>
        setEntries(entries.filter(entry => entry.key !== key)),
      addButtonListener: buttonPresses.addListener,
      isVisible: () => entries.at(-1)?.key === key,
      addVisibilityListener: changes.addListener,
    };
    return {key, route, navigator, pressButton: buttonPresses.emit};
  };

  let entries = [createEntry({name: 'Home'})];

  return {getEntries: () => entries, addListener: changes.addListener};
};
