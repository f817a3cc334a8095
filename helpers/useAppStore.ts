import {useStore} from 'react-redux';
import type {AppStore} from '../store/createStore';

/** For a handler that needs the state as it is when it runs, not as it was rendered. */
export const useAppStore = useStore.withTypes<AppStore>();
