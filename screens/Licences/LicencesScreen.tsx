import { type ReactElement, useState } from 'react';
import { Linking, SectionList, StyleSheet } from 'react-native';
import styled from 'styled-components/native';
import { ActionRow } from '../../components/ActionRow';
import { Button } from '../../components/Button';
import { Header } from '../../components/Header';
import { Icon } from '../../components/Icon';
import { Sheet } from '../../components/Sheet';
import { joinDetails } from '../../model/format';
import type { LicenceNotice } from '../../model/licence';
import { CONTROL_RADIUS, SCREEN_MARGIN } from '../../theme/metrics';
import { Screen, Text } from '../../theme/primitives';
import { NOTICE_SECTIONS } from './notices';

function formatNoticeDetails({ version, licence }: LicenceNotice): string {
  return joinDetails([version ?? null, licence]);
}

/** Licence files wrap at 80 columns, which is wider than a phone. */
function unwrapParagraphs(text: string): string {
  return text
    .split(/\n\s*\n/)
    .map(paragraph => paragraph.replace(/\s+/g, ' ').trim())
    .join('\n\n');
}

export function LicencesScreen(): ReactElement {
  const [notice, setNotice] = useState<LicenceNotice | null>(null);
  return (
    <Screen>
      <Header title="Licences" />
      <SectionList
        sections={NOTICE_SECTIONS}
        initialNumToRender={20}
        stickySectionHeadersEnabled={false}
        contentContainerStyle={styles.listContent}
        renderSectionHeader={({ section }) => (
          <SectionTitle role="heading" $variant="label" $color="textSecondary">
            {section.title}
          </SectionTitle>
        )}
        renderItem={({ item }) => (
          <NoticeRow
            label={item.name}
            description={formatNoticeDetails(item)}
            aria-label={`${item.name}, ${item.licence}`}
            onPress={() => setNotice(item)}
          >
            <Icon name="chevron-right" color="textSecondary" />
          </NoticeRow>
        )}
      />
      {notice && (
        <Sheet
          title={notice.name}
          subtitle={formatNoticeDetails(notice)}
          onClose={() => setNotice(null)}
        >
          {notice.url ? (
            <Button
              variant="secondary"
              isCompact
              role="link"
              icon="open-in-new"
              label="Open website"
              onPress={() => Linking.openURL(notice.url!)}
            />
          ) : null}
          <Text selectable $variant="detail">
            {unwrapParagraphs(notice.text)}
          </Text>
        </Sheet>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  listContent: { padding: SCREEN_MARGIN, paddingTop: 0 },
});

const SectionTitle = styled(Text)`
  padding: 14px 0 8px;
`;

const NoticeRow = styled(ActionRow)`
  margin-bottom: 4px;
  padding: 10px 12px 10px 16px;
  border-radius: ${CONTROL_RADIUS}px;
  background-color: ${({ theme }) => theme.colors.surface};
`;
