import { type ReactElement, type ReactNode, useState } from 'react';
import { ScrollView, type ViewStyle } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import styled, { useTheme } from 'styled-components/native';
import { Fill } from '../../../theme/primitives';

const FADE_HEIGHT = 28;
/** Hidden content below this height is only padding. */
const MIN_HIDDEN_HEIGHT = 12;

interface FadingScrollViewProps {
  contentContainerStyle: ViewStyle;
  children: ReactNode;
}

/** A scroll view whose lower edge fades while there is more content below it. */
export function FadingScrollView(props: FadingScrollViewProps): ReactElement {
  const { colors } = useTheme();
  const [viewHeight, setViewHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  const [offset, setOffset] = useState(0);
  return (
    <Fill>
      <ScrollView
        {...props}
        alwaysBounceVertical={false}
        persistentScrollbar
        scrollEventThrottle={16}
        onLayout={event => setViewHeight(event.nativeEvent.layout.height)}
        onContentSizeChange={(_, height) => setContentHeight(height)}
        onScroll={event => setOffset(event.nativeEvent.contentOffset.y)}
      />
      {contentHeight - viewHeight - offset > MIN_HIDDEN_HEIGHT && (
        <Fade>
          <Svg aria-hidden width="100%" height={FADE_HEIGHT}>
            <Defs>
              <LinearGradient id="fade" x2={0} y2={1}>
                <Stop
                  offset={0}
                  stopColor={colors.background}
                  stopOpacity={0}
                />
                <Stop offset={1} stopColor={colors.background} />
              </LinearGradient>
            </Defs>
            <Rect width="100%" height="100%" fill="url(#fade)" />
          </Svg>
        </Fade>
      )}
    </Fill>
  );
}

const Fade = styled.View`
  position: absolute;
  right: 0;
  bottom: 0;
  left: 0;
  pointer-events: none;
`;
