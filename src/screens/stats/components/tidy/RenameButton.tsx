import type {ReactNode} from 'react';
import type {Named, NameKind} from '../../../../domain/scope';
import {RoundButton} from '../../../../ui/RoundButton';
import {useSheet} from '../../../../ui/useSheet';
import {RenameSheet} from './RenameSheet';

export function RenameButton(props: {
  kind: NameKind;
  subject: Named;
}): ReactNode {
  const sheet = useSheet();
  return (
    <>
      <RoundButton icon="pencil" label="Rename" onPress={sheet.open} />
      <RenameSheet sheet={sheet} {...props} />
    </>
  );
}
