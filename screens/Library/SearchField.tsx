import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { CONTROL_RADIUS, MIN_TOUCH_SIZE } from '../../theme/metrics';
import { Row, TextInput } from '../../theme/primitives';
import { COMPACT_FONT_SCALE } from '../../theme/typography';

interface SearchFieldProps {
  query: string;
  onChange: (query: string) => void;
}

export function SearchField({
  query,
  onChange,
}: SearchFieldProps): ReactElement {
  return (
    <Container $gap={8}>
      <Icon name="magnify" size={20} color="textSecondary" />
      <Input
        aria-label="Search songs"
        placeholder="Search songs"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        value={query}
        onChangeText={onChange}
      />
      {query !== '' && (
        <IconButton
          icon="close-circle"
          size={18}
          color="textSecondary"
          aria-label="Clear search"
          onPress={() => onChange('')}
        />
      )}
    </Container>
  );
}

const Container = styled(Row)`
  flex: 1;
  padding-left: 12px;
  border-radius: ${CONTROL_RADIUS}px;
  background-color: ${({ theme }) => theme.colors.surface};
`;

const Input = styled(TextInput)`
  min-height: ${MIN_TOUCH_SIZE}px;
  font-size: 15px;
`;
