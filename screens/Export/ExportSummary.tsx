import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { useAnnouncement } from '../../components/useAnnouncement';
import type { ExportFormat } from '../../model/settings';
import { NumericText, Row, Text } from '../../theme/primitives';
import type { ColorName } from '../../theme/themes';
import { FORMAT_HINTS } from './exportText';

interface ExportSummaryProps {
  format: ExportFormat;
  text: string;
  color?: ColorName;
}

export function ExportSummary({
  format,
  text,
  color,
}: ExportSummaryProps): ReactElement {
  useAnnouncement(text);
  return (
    <Container $gap={4}>
      <Text $variant="detail" $color="textSecondary">
        {FORMAT_HINTS[format]}
      </Text>
      <NumericText $variant="label" $color={color}>
        {text}
      </NumericText>
    </Container>
  );
}

const Container = styled(Row)`
  flex-wrap: wrap;
  justify-content: space-between;
  padding: 0 4px;
`;
