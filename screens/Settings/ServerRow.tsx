import { type ReactElement, useState } from 'react';
import { ActionRow } from '../../components/ActionRow';
import { Badge } from '../../components/Badge';
import { Icon } from '../../components/Icon';
import { useServerUrl } from '../../contexts/serviceHooks';
import { removeScheme } from '../../model/serverUrl';
import { ServerSheet } from './ServerSheet';
import { SERVER_STATUSES, useServerStatus } from './serverStatus';

export function ServerRow(): ReactElement {
  const serverUrl = useServerUrl();
  const { label, tone } = SERVER_STATUSES[useServerStatus(serverUrl)];
  const [isEditing, setIsEditing] = useState(false);
  const description = serverUrl ? removeScheme(serverUrl) : 'Add an address';
  return (
    <>
      <ActionRow
        label="Server"
        description={description}
        aria-label={`Server, ${description}, ${label}`}
        onPress={() => setIsEditing(true)}
      >
        <Badge label={label} tone={tone} />
        <Icon name="chevron-right" color="textSecondary" />
      </ActionRow>
      {isEditing && <ServerSheet onClose={() => setIsEditing(false)} />}
    </>
  );
}
