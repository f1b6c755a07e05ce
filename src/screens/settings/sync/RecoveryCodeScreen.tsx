import type {ReactNode} from 'react';
import type {ScreenProps} from '../../../navigation/routes';
import {useGetRecoveryCodeQuery} from '../../../state/syncApi';
import {AppText} from '../../../ui/AppText';
import {Button} from '../../../ui/Button';
import {ListRow} from '../../../ui/ListRow';
import {Notice} from '../../../ui/Notice';
import {ScrollPage} from '../../../ui/ScrollPage';
import {RowGroup} from '../components/RowGroup';
import {RecoveryCodeCard} from './RecoveryCodeCard';

export function RecoveryCodeScreen({
  navigation,
}: ScreenProps<'RecoveryCode'>): ReactNode {
  const {data: code, error} = useGetRecoveryCodeQuery();
  return (
    <ScrollPage
      title="Recovery code"
      footer={<Button label="Done" onPress={navigation.goBack} />}>
      <AppText tone="secondary">
        This is the only key to your cloud copy. Keep it somewhere other than
        this phone, such as a password manager.
      </AppText>
      {code ? <RecoveryCodeCard code={code} /> : null}
      <Notice message={error?.message}>
        <Button
          kind="plain"
          label="Enter recovery code"
          onPress={() => navigation.navigate('JoinSync')}
        />
      </Notice>
      <RowGroup title="Good to know">
        <ListRow
          icon="devices"
          title="To add a device"
          subtitle="Switch on Cloud sync there, and choose “I have a recovery code”"
        />
        <ListRow
          icon="eye-off-outline"
          title="Keep it to yourself"
          subtitle="Anyone who has it can read and change your diary"
        />
        <ListRow
          icon="lock-alert-outline"
          title="We can’t reset it"
          subtitle="Without the code or a linked device, the cloud copy is lost"
        />
      </RowGroup>
    </ScrollPage>
  );
}
