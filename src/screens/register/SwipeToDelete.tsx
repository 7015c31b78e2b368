import { useRecyclingState } from '@shopify/flash-list';
import Trash from 'lucide-react-native/icons/trash';
import { useEffect, useRef, type ReactNode } from 'react';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { Box } from '../../ui/Box';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';

const BUTTON_WIDTH = 96;

interface SwipeToDeleteProps {
  itemId: string;
  onDelete: (itemId: string) => void;
  /** While isRevealed, the row must ignore presses, so that a tap only closes it. */
  children: (isRevealed: boolean) => ReactNode;
}

/** A swipe to the left reveals a Delete button. */
export function SwipeToDelete({ itemId, onDelete, children }: SwipeToDeleteProps): ReactNode {
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [isRevealed, setIsRevealed] = useRecyclingState(false, [itemId]);
  // The list recycles this component for other items.
  useEffect(() => swipeableRef.current?.reset(), [itemId]);

  function deleteItem(): void {
    swipeableRef.current?.close();
    onDelete(itemId);
  }

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      // A closed row leaves a rightward drag to the navigator's back gesture.
      dragOffsetFromLeft={isRevealed ? undefined : Number.MAX_SAFE_INTEGER}
      onSwipeableOpenStartDrag={() => setIsRevealed(true)}
      onSwipeableClose={() => setIsRevealed(false)}
      renderRightActions={() => (
        <Box width={BUTTON_WIDTH}>
          {isRevealed && (
            <Touchable
              role="button"
              onPress={deleteItem}
              flex={1}
              alignItems="center"
              justifyContent="center"
              backgroundColor="expense"
            >
              <Icon icon={Trash} color="surface" />
              <Text variant="label" color="surface">
                Delete
              </Text>
            </Touchable>
          )}
        </Box>
      )}
    >
      {children(isRevealed)}
    </Swipeable>
  );
}
