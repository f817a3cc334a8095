import type {PropsWithChildren} from 'react';
import {useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import Swipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import {AppText} from '../../components/AppText';
import {Icon} from '../../components/icons/Icon';
import {commonStrings} from '../../components/strings';
import {Touchable} from '../../components/Touchable';
import {RADIUS, SPACING, type ThemeColors} from '../../helpers/theme';
import {useThemeColors} from '../../helpers/useThemeColors';
import {useThemedStyles} from '../../helpers/useThemedStyles';

interface SwipeableCardProps extends PropsWithChildren {
  label: string;
  onPress(): void;
  onDelete(): void;
}

const ACCESSIBILITY_ACTIONS = [{name: 'delete', label: commonStrings.delete}];

/** A history row that a swipe to the left opens to show Delete. */
export const SwipeableCard = ({
  label,
  onPress,
  onDelete,
  children,
}: SwipeableCardProps) => {
  const {onAccent} = useThemeColors();
  const styles = useThemedStyles(createStyles);
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [isSwiped, setIsSwiped] = useState(false);

  const closeRow = () => swipeableRef.current?.close();

  const renderDeleteButton = () => (
    <Touchable
      label={commonStrings.delete}
      aria-hidden={!isSwiped}
      style={styles.deleteButton}
      onPress={() => {
        closeRow();
        onDelete();
      }}>
      <Icon name="delete" size={22} color={onAccent} />
      <AppText variant="labelStrong" color="onAccent">
        {commonStrings.delete}
      </AppText>
    </Touchable>
  );

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      containerStyle={styles.container}
      renderRightActions={renderDeleteButton}
      onSwipeableOpenStartDrag={() => setIsSwiped(true)}
      onSwipeableClose={() => setIsSwiped(false)}>
      <View style={styles.card}>
        <Touchable
          label={label}
          style={styles.content}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={onDelete}
          onPress={isSwiped ? undefined : onPress}>
          {children}
        </Touchable>
      </View>
    </Swipeable>
  );
};

const createStyles = (colors: ThemeColors) =>
  StyleSheet.create({
    // The card slides over the screen's margin.
    container: {marginBottom: SPACING.sm, overflow: 'visible'},
    card: {borderRadius: RADIUS.card, backgroundColor: colors.surface},
    content: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.md,
      padding: 10,
      paddingRight: 14,
    },
    deleteButton: {
      alignItems: 'center',
      justifyContent: 'center',
      gap: SPACING.xs,
      minWidth: 84,
      marginLeft: SPACING.sm,
      paddingHorizontal: SPACING.sm,
      borderRadius: RADIUS.card,
      backgroundColor: colors.danger,
    },
  });
