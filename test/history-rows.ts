import {act, fireEventAsync} from '@testing-library/react-native';
import {fireGestureHandler} from 'react-native-gesture-handler/jest-utils';
import {GestureDetector, State} from 'react-native-gesture-handler';
import {getScreen} from './render-app';

export const getHistoryRows = () =>
  getScreen().queryAllByRole('button', {name: /, \d+ × \d+, /});

const findPanGesture = element => {
  const gesture = element.type === GestureDetector && element.props.gesture;
  return gesture?.handlerName === 'PanGestureHandler'
    ? gesture
    : findPanGesture(element.parent);
};

export const swipeRowLeft = async row => {
  await fireEventAsync(row, 'layout', {nativeEvent: {layout: {width: 100}}});
  await act(async () =>
    fireGestureHandler(findPanGesture(row), [
      {state: State.BEGAN, translationX: 0},
      {state: State.ACTIVE, translationX: -50},
      {state: State.ACTIVE, translationX: -100},
      {state: State.END, translationX: -100, velocityX: 0},
    ]),
  );
};

/** Asks for a row's deletion as a screen reader does. */
export const runDeleteAction = row =>
  fireEventAsync(row, 'accessibilityAction', {
    nativeEvent: {actionName: 'delete'},
  });
