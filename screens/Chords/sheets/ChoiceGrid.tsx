import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { Section } from '../../../components/Section';
import { Touchable } from '../../../components/Touchable';
import { MIN_TOUCH_SIZE } from '../../../theme/metrics';
import { Row, Text } from '../../../theme/primitives';
import { COMPACT_FONT_SCALE } from '../../../theme/typography';

export interface Choice<Value> {
  value: Value;
  label: string;
  spokenLabel: string;
}

interface ChoiceGridProps<Value> {
  label: string;
  choices: Choice<Value>[];
  columnCount: number;
  value: Value;
  onChange: (value: Value) => void;
}

/** A labelled radio group with more choices than one row holds. */
export function ChoiceGrid<Value>({
  label,
  choices,
  columnCount,
  value,
  onChange,
}: ChoiceGridProps<Value>): ReactElement {
  // Just under 100%, so that rounding in the layout cannot wrap the last column.
  const cellStyle = { width: `${99.9 / columnCount}%` } as const;
  return (
    <Section label={label}>
      <Grid role="radiogroup" aria-label={label}>
        {choices.map(choice => {
          const isSelected = choice.value === value;
          return (
            <Cell
              key={String(choice.value)}
              role="radio"
              aria-label={choice.spokenLabel}
              aria-checked={isSelected}
              style={cellStyle}
              onPress={() => onChange(choice.value)}
            >
              <CellContent $isSelected={isSelected}>
                <Text
                  $variant="bodyStrong"
                  $color={isSelected ? 'onAccent' : 'textPrimary'}
                  $centered
                  numberOfLines={1}
                  adjustsFontSizeToFit
                  maxFontSizeMultiplier={COMPACT_FONT_SCALE}
                >
                  {choice.label}
                </Text>
              </CellContent>
            </Cell>
          );
        })}
      </Grid>
    </Section>
  );
}

const CELL_INSET = 2;

const Grid = styled(Row)`
  flex-wrap: wrap;
  margin: -${CELL_INSET}px;
`;

const Cell = styled(Touchable)`
  padding: ${CELL_INSET}px;
`;

const CellContent = styled.View<{ $isSelected: boolean }>`
  justify-content: center;
  min-height: ${MIN_TOUCH_SIZE - 2 * CELL_INSET}px;
  border-radius: 9px;
  background-color: ${({ theme, $isSelected }) =>
    theme.colors[$isSelected ? 'accent' : 'surfaceRaised']};
`;
