import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { Button } from '../../components/Button';
import { Header } from '../../components/Header';
import { Logo } from '../../components/Logo';
import {
  SegmentedControl,
  type SegmentOption,
} from '../../components/SegmentedControl';
import {
  FORMAT_OPTIONS,
  INSTRUMENT_OPTIONS,
} from '../../components/segmentOptions';
import { ToggleRow } from '../../components/ToggleRow';
import { useServices } from '../../contexts/ServicesContext';
import type { Appearance, Settings } from '../../model/settings';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { settingsChanged } from '../../store/settingsSlice';
import {
  Column,
  Divider,
  Fill,
  Panel,
  Row,
  Screen,
  ScrollContent,
  Text,
} from '../../theme/primitives';
import type { ScreenProps } from '../routes';
import { ServerRow } from './ServerRow';
import { StorageSection } from './StorageSection';

const APPEARANCE_OPTIONS: SegmentOption<Appearance>[] = [
  { value: 'dark', label: 'Dark' },
  { value: 'light', label: 'Light' },
  { value: 'system', label: 'System' },
];

interface ChoiceSettingProps<Name extends keyof Settings> {
  name: Name;
  label: string;
  options: readonly SegmentOption<Settings[Name]>[];
}

function ChoiceSetting<Name extends keyof Settings>({
  name,
  label,
  options,
}: ChoiceSettingProps<Name>): ReactElement {
  const dispatch = useAppDispatch();
  const selectedValue = useAppSelector(state => state.settings[name]);
  return (
    <Column $gap={8}>
      <Text $variant="bodyStrong">{label}</Text>
      <SegmentedControl
        aria-label={label}
        options={options}
        value={selectedValue}
        onChange={value => dispatch(settingsChanged({ [name]: value }))}
      />
    </Column>
  );
}

export function SettingsScreen({
  navigation,
}: ScreenProps<'Settings'>): ReactElement {
  const dispatch = useAppDispatch();
  const { appVersion } = useServices().buildInfo;
  const isDiagnosticsOn = useAppSelector(state => state.settings.diagnosticsOn);
  return (
    <Screen>
      <Header title="Settings" />
      <ScrollContent>
        <Panel $gap={16}>
          <ChoiceSetting
            name="defaultInstrument"
            label="Chord instrument"
            options={INSTRUMENT_OPTIONS}
          />
          <ChoiceSetting
            name="defaultFormat"
            label="Export format"
            options={FORMAT_OPTIONS}
          />
          <ChoiceSetting
            name="appearance"
            label="Appearance"
            options={APPEARANCE_OPTIONS}
          />
        </Panel>
        <RowsPanel $gap={10}>
          <ServerRow />
          <Divider />
          <ToggleRow
            label="Anonymous diagnostics"
            description="Never your songs or their names"
            isOn={isDiagnosticsOn}
            onChange={diagnosticsOn =>
              dispatch(settingsChanged({ diagnosticsOn }))
            }
          />
        </RowsPanel>
        <StorageSection />
        <AboutRow $gap={8}>
          <Logo size={18} />
          <Fill>
            <Text $variant="detail" $color="textSecondary">
              Sixstem {appVersion}
            </Text>
          </Fill>
          <Button
            variant="text"
            label="Licences"
            onPress={() => navigation.navigate('Licences')}
          />
        </AboutRow>
      </ScrollContent>
    </Screen>
  );
}

const RowsPanel = styled(Panel)`
  padding: 10px 16px;
`;

const AboutRow = styled(Row)`
  padding: 0 16px;
`;
