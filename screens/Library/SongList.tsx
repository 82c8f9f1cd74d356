import { useNavigation } from '@react-navigation/native';
import {
  type ReactElement,
  useCallback,
  useDeferredValue,
  useMemo,
  useState,
} from 'react';
import { FlatList, Keyboard, type ListRenderItem } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { ConnectionBanner } from '../../components/ConnectionBanner';
import { IconBadge } from '../../components/IconBadge';
import {
  haveEqualListFields,
  type ListedSong,
  searchSongs,
  sortSongs,
} from '../../model/library';
import { isSongInProgress, type Song } from '../../model/song';
import { useAppSelector } from '../../store/hooks';
import { selectSongs } from '../../store/songs/songsSlice';
import { SCREEN_MARGIN } from '../../theme/metrics';
import { Column, Row, Text } from '../../theme/primitives';
import { SearchField } from './SearchField';
import { SongSheet, type SongSheetRequest } from './sheets/SongSheet';
import { SongRow } from './SongRow';
import { SortControl } from './SortControl';

export function SongList(): ReactElement {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const songs: ListedSong[] = useAppSelector(selectSongs, haveEqualListFields);
  const order = useAppSelector(state => state.settings.libraryOrder);
  const [query, setQuery] = useState('');
  const [sheet, setSheet] = useState<SongSheetRequest | null>(null);
  const sortedSongs = useMemo(() => sortSongs(songs, order), [songs, order]);
  // Mounting the rows of new matches must not delay the next keystroke.
  const deferredQuery = useDeferredValue(query);
  const matchingSongs = useMemo(
    () => searchSongs(sortedSongs, deferredQuery),
    [sortedSongs, deferredQuery],
  );

  const openSong = useCallback(
    (song: Song) => {
      Keyboard.dismiss();
      if (song.status === 'ready') {
        navigation.navigate('Player', { songId: song.id });
      } else if (isSongInProgress(song)) {
        navigation.navigate('Processing', { songId: song.id });
      } else {
        setSheet({ kind: 'menu', songId: song.id });
      }
    },
    [navigation],
  );

  const renderRow: ListRenderItem<ListedSong> = ({ item }) => (
    <SongRow songId={item.id} onOpen={openSong} onOpenSheet={setSheet} />
  );

  return (
    <>
      <Toolbar $gap={12}>
        <ConnectionBanner />
        <Row $gap={8}>
          <SearchField query={query} onChange={setQuery} />
          <SortControl />
        </Row>
      </Toolbar>
      <FlatList
        data={matchingSongs}
        keyExtractor={song => song.id}
        renderItem={renderRow}
        windowSize={5}
        automaticallyAdjustKeyboardInsets
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingBottom: insets.bottom }}
        ListEmptyComponent={
          <NoMatch $gap={20}>
            <IconBadge icon="magnify" />
            <Column $gap={8}>
              <Text role="heading" $variant="title" $centered>
                No songs found
              </Text>
              <Text $color="textSecondary" $centered>
                No title matches “{deferredQuery.trim()}”. Check the spelling,
                or try fewer words.
              </Text>
            </Column>
          </NoMatch>
        }
      />
      {sheet && <SongSheet {...sheet} onChange={setSheet} />}
    </>
  );
}

const Toolbar = styled(Column)`
  padding: 4px ${SCREEN_MARGIN}px 8px;
`;

/** Sits near the top, where the keyboard does not cover it. */
const NoMatch = styled(Column)`
  align-items: center;
  padding: 40px 36px;
`;
