import {useCallback, useState} from 'react';
import type {LayoutChangeEvent} from 'react-native';
import type {Size} from '../analysis/geometry';

/** Returns a view's size, 0×0 before its first layout, and its onLayout handler. */
export const useLayoutSize = (): [Size, (event: LayoutChangeEvent) => void] => {
  const [size, setSize] = useState<Size>({width: 0, height: 0});
  const handleLayout = useCallback(
    ({nativeEvent: {layout}}: LayoutChangeEvent) => {
      setSize({width: layout.width, height: layout.height});
    },
    [],
  );
  return [size, handleLayout];
};
