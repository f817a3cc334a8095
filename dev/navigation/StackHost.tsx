import {useState, useSyncExternalStore} from 'react';
import type {Services} from '../../services/Services';
import type {AppStore} from '../../store/createStore';
import {createStack} from './createStack';
import {StackScreen} from './StackScreen';
import {StatusBar} from './StatusBar';

interface StackHostProps {
  services: Services;
  store: AppStore;
}

/** Draws what react-native-navigation and the system draw on a phone. */
export const StackHost = ({services, store}: StackHostProps) => {
  const [stack] = useState(createStack);
  const entries = useSyncExternalStore(stack.addListener, stack.getEntries);
  return (
    <>
      {entries.map(entry => (
        <StackScreen
          key={entry.key}
          entry={entry}
          isVisible={entry === entries.at(-1)}
          services={services}
          store={store}
        />
      ))}
      <StatusBar />
    </>
  );
};
