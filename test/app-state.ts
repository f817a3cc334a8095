import {AppState} from 'react-native';

/** Changes the state of React Native's AppState mock and tells its listeners. */
export const changeAppState = state => {
  AppState.currentState = state;
  const {calls, results} = AppState.addEventListener.mock;
  calls.forEach(([eventName, listener], index) => {
    const isRemoved = results[index].value.remove.mock.calls.length > 0;
    if (eventName === 'change' && !isRemoved) {
      listener(state);
    }
  });
};
