import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { STEM_KINDS } from '../../../model/stem';
import { SCREEN_MARGIN } from '../../../theme/metrics';
import { FadingScrollView } from './FadingScrollView';
import { StemRow } from './StemRow';

export function Mixer({ songId }: { songId: string }): ReactElement {
  return (
    <FadingScrollView contentContainerStyle={styles.rows}>
      {STEM_KINDS.map(kind => (
        <StemRow key={kind} songId={songId} kind={kind} />
      ))}
    </FadingScrollView>
  );
}

const styles = StyleSheet.create({
  rows: {
    flexGrow: 1,
    gap: 4,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: 8,
  },
});
