import { type ReactElement, useState } from 'react';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { FormSheet } from '../../components/FormSheet';
import { TextField } from '../../components/TextField';
import { useServerUrl } from '../../contexts/serviceHooks';
import { useServices } from '../../contexts/ServicesContext';
import { normalizeServerUrl, validateServerUrl } from '../../model/serverUrl';
import { useAppDispatch } from '../../store/hooks';
import { settingsChanged } from '../../store/settingsSlice';
import { Column } from '../../theme/primitives';
import { SERVER_STATUSES, useServerStatus } from './serverStatus';

function ConnectionCheck({ url }: { url: string }): ReactElement {
  const { label, ...banner } = SERVER_STATUSES[useServerStatus(url)];
  return <Banner title={label} {...banner} />;
}

export function ServerSheet({
  onClose,
}: {
  onClose: () => void;
}): ReactElement {
  const dispatch = useAppDispatch();
  const { defaultServerUrl, isDebug } = useServices().buildInfo;
  const savedUrl = useServerUrl() ?? '';
  const [address, setAddress] = useState(savedUrl);
  // Counts the submissions of the current address. Each one checks the connection again.
  const [submitCount, setSubmitCount] = useState(0);
  const url = normalizeServerUrl(address);
  const error = validateServerUrl(url, isDebug);

  function changeAddress(text: string): void {
    setAddress(text);
    setSubmitCount(0);
  }

  function checkAddress(): void {
    setSubmitCount(submitCount + 1);
  }

  function saveAddress(): void {
    if (error !== null) {
      checkAddress();
      return;
    }
    // Storing null lets an app update change the default address.
    dispatch(
      settingsChanged({ serverUrl: url === defaultServerUrl ? null : url }),
    );
    onClose();
  }

  return (
    <FormSheet
      title="Server"
      subtitle="Your songs are sent here to be split."
      hasChanges={address !== savedUrl}
      onClose={onClose}
    >
      <Column $gap={4}>
        <TextField
          label="Address"
          placeholder="https://stems.example.org"
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="go"
          value={address}
          error={submitCount > 0 ? error : null}
          onChangeText={changeAddress}
          onSubmitEditing={checkAddress}
        />
        {defaultServerUrl !== null && url !== defaultServerUrl && (
          <Button
            variant="text"
            label="Use the default address"
            onPress={() => changeAddress(defaultServerUrl)}
          />
        )}
      </Column>
      {submitCount > 0 && error === null && (
        <ConnectionCheck key={submitCount} url={url} />
      )}
      <Column $gap={8}>
        <Button
          variant="secondary"
          label="Check connection"
          onPress={checkAddress}
        />
        <Button label="Save" onPress={saveAddress} />
      </Column>
    </FormSheet>
  );
}
