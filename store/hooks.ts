import {useDispatch, useSelector, useStore} from 'react-redux';
import type {AppStore} from './createStore';
import type {AppDispatch, RootState} from './types';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();

export const useAppSelector = useSelector.withTypes<RootState>();

/** For a handler that needs the state as it is when it runs, not as it was rendered. */
export const useAppStore = useStore.withTypes<AppStore>();
