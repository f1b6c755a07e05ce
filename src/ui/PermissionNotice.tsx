import type {ReactNode} from 'react';
import {useServices} from '../services/ServicesContext';
import {Button} from './Button';
import {Notice} from './Notice';

/** Explains a refused permission and leads to where it can be granted. */
export function PermissionNotice({message}: {message: string}): ReactNode {
  const {links} = useServices();
  return (
    <Notice message={message}>
      <Button
        kind="plain"
        label="Open system settings"
        onPress={links.openSystemSettings}
      />
    </Notice>
  );
}
