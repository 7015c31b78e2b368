import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { Box } from '../../ui/Box';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { REVEALED_WIDTH } from './useRowSwipe';

interface SwipedRowProps {
  offsetX: SharedValue<number>;
  onClose: () => void;
  onDelete: () => void;
  children: ReactNode;
}

/** Moves children by offsetX over a Delete button. A tap on children only closes the row. */
export function SwipedRow({ offsetX, onClose, onDelete, children }: SwipedRowProps): ReactNode {
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offsetX.get() }] }));

  function deleteRow(): void {
    onClose();
    onDelete();
  }

  return (
    <Box overflow="hidden">
      <Touchable
        role="button"
        onPress={deleteRow}
        position="absolute"
        top={0}
        right={0}
        bottom={0}
        width={REVEALED_WIDTH}
        alignItems="center"
        justifyContent="center"
        backgroundColor="expense"
      >
        <Icon icon={Trash} color="surface" />
        <Text variant="label" color="surface">
          Delete
        </Text>
      </Touchable>
      <Animated.View style={offsetStyle}>
        {children}
        <Touchable role="button" aria-label="Keep transaction" onPress={onClose} style={StyleSheet.absoluteFill} />
      </Animated.View>
    </Box>
  );
}
