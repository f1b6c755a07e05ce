import {useState, type ReactNode} from 'react';
import type {ScreenProps} from '../../../navigation/routes';
import {useJoinSyncMutation} from '../../../state/syncApi';
import {AppText} from '../../../ui/AppText';
import {Button} from '../../../ui/Button';
import {Field} from '../../../ui/form/Field';
import {FormPage} from '../../../ui/form/FormPage';
import {TextBox} from '../../../ui/form/TextBox';

export function JoinSyncScreen({
  navigation,
}: ScreenProps<'JoinSync'>): ReactNode {
  const [code, setCode] = useState('');
  const [join, joining] = useJoinSyncMutation();

  const handleJoin = async (): Promise<void> => {
    const {error} = await join(code);
    if (!error && navigation.isFocused()) {
      navigation.popTo('Sync');
    }
  };

  return (
    <FormPage
      title="Join your diary"
      footer={
        <Button
          label="Join and merge"
          isBusy={joining.isLoading}
          onPress={handleJoin}
        />
      }>
      <AppText tone="secondary">
        The shows on this device and those in your cloud copy become one diary.
        Nothing is removed from either.
      </AppText>
      <Field
        label="Recovery code"
        hint="On your other device, it’s in Settings under Sync details."
        error={joining.error?.message}>
        <TextBox
          label="Recovery code"
          placeholder="32 letters and digits"
          autoFocus
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          spellCheck={false}
          multiline
          submitBehavior="blurAndSubmit"
          returnKeyType="go"
          value={code}
          isInvalid={joining.isError}
          onChangeText={setCode}
          onSubmitEditing={handleJoin}
        />
      </Field>
    </FormPage>
  );
}
