import type {PropsWithChildren} from 'react';
import {View} from 'react-native';
import type {Property} from '../analysis/format/properties';
import {commonStrings} from './strings';
import {Touchable} from './Touchable';
import {useCopyText} from './useCopyText';

/** Copies the property's value on a tap, if it has one. */
export const CopyTarget = ({
  label,
  value,
  children,
}: PropsWithChildren<Property>) => {
  const copyText = useCopyText();
  const accessibilityLabel = `${label}, ${value ?? commonStrings.notAvailable}`;

  if (value === null) {
    return (
      <View accessible aria-label={accessibilityLabel}>
        {children}
      </View>
    );
  }
  return (
    <Touchable
      label={accessibilityLabel}
      accessibilityHint={commonStrings.copyHint}
      onPress={() => copyText(value)}>
      {children}
    </Touchable>
  );
};
