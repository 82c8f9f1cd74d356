import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { StemIcon } from '../../components/StemIcon';
import { STEM_KINDS, STEM_LABELS } from '../../model/stem';
import { Panel, Row, Text } from '../../theme/primitives';
import { COMPACT_FONT_SCALE } from '../../theme/typography';

export function StemGrid(): ReactElement {
  return (
    <Grid $gap={8}>
      {STEM_KINDS.map(kind => (
        <Cell key={kind} $gap={6}>
          <StemIcon kind={kind} />
          <Text $variant="label" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
            {STEM_LABELS[kind]}
          </Text>
        </Cell>
      ))}
    </Grid>
  );
}

const Grid = styled(Row)`
  flex-wrap: wrap;
`;

const Cell = styled(Panel)`
  flex-grow: 1;
  align-items: center;
  width: 30%;
  padding: 16px 4px;
`;
