import { type ReactElement, type ReactNode, useEffect } from 'react';
import { Modal, Pressable, StyleSheet } from 'react-native';
import {
  GestureDetector,
  GestureHandlerRootView,
  usePanGesture,
} from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import styled from 'styled-components/native';
import { SCREEN_MARGIN } from '../theme/metrics';
import { Fill, Row, Text } from '../theme/primitives';
import { COMPACT_FONT_SCALE } from '../theme/typography';

const ENTRY_OFFSET = 120;
const DISMISS_DISTANCE = 80;

interface SheetProps {
  title: string;
  subtitle?: string;
  /** A control beside the title. */
  accessory?: ReactNode;
  onClose: () => void;
  children: ReactNode;
}

/**
 * A bottom sheet, open while it is mounted.
 *
 * iOS presents one modal at a time, so the modal itself is not animated: one sheet can then
 * replace another in the same render.
 */
export function Sheet({
  title,
  subtitle,
  accessory,
  onClose,
  children,
}: SheetProps): ReactElement {
  const insets = useSafeAreaInsets();
  const offset = useSharedValue(ENTRY_OFFSET);
  const offsetStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: offset.get() }],
  }));
  const dragGesture = usePanGesture({
    activeOffsetY: 8,
    onUpdate: event => {
      offset.set(Math.max(event.translationY, 0));
    },
    onDeactivate: event => {
      if (event.translationY > DISMISS_DISTANCE) {
        scheduleOnRN(onClose);
      }
      offset.set(withTiming(0));
    },
  });

  useEffect(() => {
    offset.set(withTiming(0, { duration: 180 }));
  }, [offset]);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView>
        <Backdrop
          behavior="padding"
          style={{ paddingTop: insets.top + SCREEN_MARGIN }}
        >
          <Pressable
            role="button"
            aria-label="Dismiss"
            style={StyleSheet.absoluteFill}
            onPress={onClose}
          />
          <Animated.View style={[styles.shrinkable, offsetStyle]}>
            <Surface
              style={{ paddingBottom: insets.bottom }}
              onAccessibilityEscape={onClose}
            >
              <GestureDetector gesture={dragGesture}>
                <DragArea collapsable={false}>
                  <DragIndicator />
                  <Row $gap={12}>
                    <Fill>
                      <HeaderText role="heading" $variant="title">
                        {title}
                      </HeaderText>
                      {subtitle ? (
                        <HeaderText $variant="detail" $color="textSecondary">
                          {subtitle}
                        </HeaderText>
                      ) : null}
                    </Fill>
                    {accessory}
                  </Row>
                </DragArea>
              </GestureDetector>
              <Content>{children}</Content>
            </Surface>
          </Animated.View>
        </Backdrop>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({ shrinkable: { flexShrink: 1 } });

const Backdrop = styled.KeyboardAvoidingView`
  flex: 1;
  justify-content: flex-end;
  background-color: ${({ theme }) => theme.colors.backdrop};
`;

const Surface = styled.View`
  flex-shrink: 1;
  border-top-left-radius: 24px;
  border-top-right-radius: 24px;
  background-color: ${({ theme }) => theme.colors.surface};
`;

const DragArea = styled.View`
  gap: 14px;
  padding: 8px ${SCREEN_MARGIN}px 4px;
`;

const DragIndicator = styled.View`
  align-self: center;
  width: 36px;
  height: 5px;
  border-radius: 3px;
  background-color: ${({ theme }) => theme.colors.border};
`;

/** The header does not scroll, so it must leave room for the content above a keyboard. */
const HeaderText = styled(Text).attrs({
  numberOfLines: 2,
  maxFontSizeMultiplier: COMPACT_FONT_SCALE,
})``;

const Content = styled.ScrollView.attrs({
  keyboardShouldPersistTaps: 'handled',
  alwaysBounceVertical: false,
  contentContainerStyle: { gap: 20, padding: SCREEN_MARGIN, paddingTop: 12 },
})`
  flex-grow: 0;
`;
