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
  const changeEmitter = createEmitter();

  const setEntries = (nextEntries: StackEntry[]) => {
    entries = nextEntries;
    changeEmitter.emit();
  };

  const createEntry = (route: Route): StackEntry => {
    const key = uniqueId(route.name);
    const buttonEmitter = createEmitter<NavigationButtonId>();
    const navigator: Navigator = {
      openScreen: async nextRoute =>
        setEntries([...entries, createEntry(nextRoute)]),
      replaceScreen: async nextRoute =>
        setEntries([entries[0], createEntry(nextRoute)]),
      closeScreen: async () =>
        setEntries(entries.filter(entry => entry.key !== key)),
      addButtonListener: buttonEmitter.addListener,
      isVisible: () => entries.at(-1)?.key === key,
      addVisibilityListener: changeEmitter.addListener,
    };
    return {key, route, navigator, pressButton: buttonEmitter.emit};
  };

  let entries = [createEntry({name: 'Home'})];

  return {getEntries: () => entries, addListener: changeEmitter.addListener};
};
