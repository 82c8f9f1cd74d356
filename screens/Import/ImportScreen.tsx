import {
  type NavigationAction,
  usePreventRemove,
} from '@react-navigation/native';
import { type ReactElement, useEffect, useState } from 'react';
import { ActivityIndicator, useWindowDimensions } from 'react-native';
import styled, { useTheme } from 'styled-components/native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { DiscardSheet } from '../../components/FormSheet';
import { Header } from '../../components/Header';
import { IconBadge } from '../../components/IconBadge';
import { describeFailure } from '../../model/failures';
import { createDefaultTitle } from '../../model/importRules';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import {
  discardImportSelection,
  importSong,
  pickSourceFile,
} from '../../store/import/importCommands';
import type { AcceptedSelection } from '../../store/import/importSelectionSlice';
import { Screen } from '../../theme/primitives';
import type { ScreenProps } from '../routes';
import { ImportForm, type SaveStatus } from './ImportForm';

/** Shows the file that pickSourceFile selected. */
export function ImportScreen({
  navigation,
}: ScreenProps<'Import'>): ReactElement {
  const dispatch = useAppDispatch();
  const { colors } = useTheme();
  const selection = useAppSelector(state => state.importSelection);
  const [typedTitle, setTypedTitle] = useState<string | null>(null);
  const [saveStatus, setSaveStatus] = useState<SaveStatus>('idle');
  const [closeAction, setCloseAction] = useState<NavigationAction | null>(null);
  const windowHeight = useWindowDimensions().height;
  const [screenHeight, setScreenHeight] = useState(windowHeight);

  usePreventRemove(Boolean(typedTitle) && saveStatus !== 'saved', ({ data }) =>
    setCloseAction(data.action),
  );

  useEffect(() => {
    if (saveStatus === 'saved') {
      navigation.goBack();
    }
  }, [navigation, saveStatus]);

  useEffect(
    () => () => {
      dispatch(discardImportSelection());
    },
    [dispatch],
  );

  function changeFile(): void {
    dispatch(pickSourceFile());
  }

  function saveSong(file: AcceptedSelection, title: string): void {
    setSaveStatus('saving');
    dispatch(importSong(file, title)).then(
      () => setSaveStatus('saved'),
      () => setSaveStatus('failed'),
    );
  }

  function renderSelection(): ReactElement {
    if (selection?.status === 'accepted') {
      const title = typedTitle ?? createDefaultTitle(selection.fileName);
      return (
        <ImportForm
          selection={selection}
          title={title}
          saveStatus={saveStatus}
          onChangeTitle={setTypedTitle}
          onChangeFile={changeFile}
          onSubmit={() => saveSong(selection, title)}
        />
      );
    }
    if (selection?.status === 'rejected') {
      return (
        <EmptyState
          illustration={<IconBadge icon="file-alert-outline" isError />}
          {...describeFailure(selection.code)}
        >
          <Button label="Choose another file" onPress={changeFile} />
        </EmptyState>
      );
    }
    return (
      <EmptyState
        illustration={
          <ActivityIndicator
            aria-label="Reading"
            size="large"
            color={colors.accent}
          />
        }
        title="Reading your song"
        message="A file in the cloud can take a moment."
      />
    );
  }

  return (
    <Screen
      onLayout={event => setScreenHeight(event.nativeEvent.layout.height)}
    >
      <Header
        title="Import"
        subtitle={
          selection?.status === 'rejected' ? selection.fileName : undefined
        }
        isModal
      />
      {/* An iOS modal starts below the top of the window. */}
      <Content
        behavior="padding"
        keyboardVerticalOffset={windowHeight - screenHeight}
      >
        {renderSelection()}
      </Content>
      {closeAction && (
        <DiscardSheet
          onDiscard={() => {
            setCloseAction(null);
            navigation.dispatch(closeAction);
          }}
          onClose={() => setCloseAction(null)}
        />
      )}
    </Screen>
  );
}

const Content = styled.KeyboardAvoidingView`
  flex: 1;
`;
