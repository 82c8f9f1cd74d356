import { type ReactElement, useState } from 'react';
import styled from 'styled-components/native';
import { ActionRow } from '../../components/ActionRow';
import { Icon, type IconName } from '../../components/Icon';
import { Sheet } from '../../components/Sheet';
import { Touchable } from '../../components/Touchable';
import type { LibraryOrder } from '../../model/settings';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { settingsChanged } from '../../store/settingsSlice';
import { CONTROL_RADIUS, MIN_TOUCH_SIZE } from '../../theme/metrics';
import { Column, Text } from '../../theme/primitives';
import { COMPACT_FONT_SCALE } from '../../theme/typography';

const ORDER_OPTIONS: Record<
  LibraryOrder,
  { label: string; description: string; icon: IconName }
> = {
  recent: { label: 'Recent', description: 'Newest first', icon: 'history' },
  title: {
    label: 'Title',
    description: 'A to Z',
    icon: 'sort-alphabetical-variant',
  },
  duration: {
    label: 'Length',
    description: 'Shortest first',
    icon: 'timer-outline',
  },
  tempo: { label: 'Tempo', description: 'Slowest first', icon: 'metronome' },
};

const ORDERS = Object.keys(ORDER_OPTIONS) as LibraryOrder[];

export function SortControl(): ReactElement {
  const dispatch = useAppDispatch();
  const selectedOrder = useAppSelector(state => state.settings.libraryOrder);
  const [isOpen, setIsOpen] = useState(false);
  const { label } = ORDER_OPTIONS[selectedOrder];

  function selectOrder(libraryOrder: LibraryOrder): void {
    dispatch(settingsChanged({ libraryOrder }));
    setIsOpen(false);
  }

  return (
    <>
      <SortButton
        aria-label={`Sort by: ${label}`}
        onPress={() => setIsOpen(true)}
      >
        <Icon name="sort" size={18} />
        <Text $variant="label" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          {label}
        </Text>
      </SortButton>
      {isOpen && (
        <Sheet title="Sort by" onClose={() => setIsOpen(false)}>
          <Column role="radiogroup" aria-label="Sort by" $gap={12}>
            {ORDERS.map(order => (
              <ActionRow
                key={order}
                role="radio"
                aria-checked={order === selectedOrder}
                {...ORDER_OPTIONS[order]}
                onPress={() => selectOrder(order)}
              >
                {order === selectedOrder && (
                  <Icon name="check" color="accent" />
                )}
              </ActionRow>
            ))}
          </Column>
        </Sheet>
      )}
    </>
  );
}

const SortButton = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  gap: 6px;
  min-height: ${MIN_TOUCH_SIZE}px;
  padding: 0 12px;
  border-radius: ${CONTROL_RADIUS}px;
  background-color: ${({ theme }) => theme.colors.surface};
`;
