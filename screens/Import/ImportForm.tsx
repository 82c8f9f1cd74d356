import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import {
  ConnectionBanner,
  useConnectionProblem,
} from '../../components/ConnectionBanner';
import { Section } from '../../components/Section';
import { SongTitleField } from '../../components/SongTitleField';
import { useAsyncValue, useMonitor } from '../../contexts/serviceHooks';
import { useServices } from '../../contexts/ServicesContext';
import { formatBytes } from '../../model/format';
import {
  calculateRequiredFreeBytes,
  estimateStemsBytes,
  formatSourceInfo,
} from '../../model/importRules';
import { validateTitle } from '../../model/song';
import type { AcceptedSelection } from '../../store/import/importSelectionSlice';
import { SCREEN_MARGIN } from '../../theme/metrics';
import { Column, ScrollContent, Text } from '../../theme/primitives';
import { FileCard } from './FileCard';
import { StemGrid } from './StemGrid';

export type SaveStatus = 'idle' | 'saving' | 'saved' | 'failed';

interface ImportFormProps {
  selection: AcceptedSelection;
  title: string;
  saveStatus: SaveStatus;
  onChangeTitle: (title: string) => void;
  onChangeFile: () => void;
  onSubmit: () => void;
}

export function ImportForm({
  selection: { fileName, source },
  title,
  saveStatus,
  onChangeTitle,
  onChangeFile,
  onSubmit,
}: ImportFormProps): ReactElement {
  const { foregroundMonitor, getFreeBytes } = useServices();
  // The user may leave the app to free up space.
  const freeBytes = useAsyncValue(getFreeBytes, useMonitor(foregroundMonitor));
  const missingBytes =
    calculateRequiredFreeBytes(source.durationMs) - (freeBytes ?? Infinity);
  const isConnected = useConnectionProblem() === null;
  const isStorageLow = missingBytes > 0;
  const isSubmitted = saveStatus === 'saving' || saveStatus === 'saved';
  const stemsSize = formatBytes(estimateStemsBytes(source.durationMs));

  return (
    <>
      <ScrollContent>
        <Column $gap={16}>
          <FileCard
            fileName={fileName}
            details={formatSourceInfo(source)}
            action={
              <Button
                variant="text"
                label="Change"
                aria-label="Change file"
                onPress={onChangeFile}
              />
            }
          />
          <SongTitleField value={title} onChangeText={onChangeTitle} />
          {isStorageLow && (
            <Banner
              tone="error"
              icon="harddisk"
              title="Not enough storage"
              message={`Free up ${formatBytes(
                missingBytes,
              )} on this phone to split this song.`}
            />
          )}
          {saveStatus === 'failed' && (
            <Banner
              tone="error"
              icon="alert-circle-outline"
              title="Couldn’t save this song"
              message="Check this phone’s free space and try again."
            />
          )}
          <ConnectionBanner />
          <Section
            label="You’ll get"
            hint={`Plus chords and tempo. Takes up about ${stemsSize}.`}
          >
            <StemGrid />
          </Section>
        </Column>
      </ScrollContent>
      <Footer $gap={12}>
        {!isConnected && (
          <Text $variant="detail" $color="textSecondary" $centered>
            This song will upload once you’re connected.
          </Text>
        )}
        <Button
          label="Split song"
          disabled={
            isStorageLow || isSubmitted || validateTitle(title) !== null
          }
          onPress={onSubmit}
        />
      </Footer>
    </>
  );
}

const Footer = styled(Column)`
  padding: 8px ${SCREEN_MARGIN}px 12px;
`;
