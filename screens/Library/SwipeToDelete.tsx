import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Pressable } from 'react-native-gesture-handler';
import Swipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import styled from 'styled-components/native';
import { Icon } from '../../components/Icon';

interface SwipeToDeleteProps {
  onDelete: () => void;
  children: ReactNode;
}

/** Reveals a delete button. Screen readers reach the same action through the row's menu. */
export function SwipeToDelete({
  onDelete,
  children,
}: SwipeToDeleteProps): ReactElement {
  function renderDeleteButton(swipeable: SwipeableMethods): ReactElement {
    return (
      <View aria-hidden>
        <DeleteButton
          testID="swipe-delete"
          tabIndex={-1}
          onPress={() => {
            swipeable.close();
            onDelete();
          }}
        >
          <Icon name="trash-can-outline" size={26} color="background" />
        </DeleteButton>
      </View>
    );
  }

  return (
    <Swipeable
      overshootRight={false}
      renderRightActions={(_progress, _translation, swipeable) =>
        renderDeleteButton(swipeable)
      }
    >
      {children}
    </Swipeable>
  );
}

const DeleteButton = styled(Pressable)`
  flex: 1;
  align-items: center;
  justify-content: center;
  width: 80px;
  margin: 1px 0;
  background-color: ${({ theme }) => theme.colors.error};
`;
