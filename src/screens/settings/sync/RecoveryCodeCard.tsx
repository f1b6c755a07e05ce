import {chunk} from 'es-toolkit/array';
import {useState, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useServices} from '../../../services/ServicesContext';
import {useSaveRecoveryCodeMutation} from '../../../state/syncApi';
import {space} from '../../../theme/metrics';
import {FONTS} from '../../../theme/typography';
import {AppText} from '../../../ui/AppText';
import {Button} from '../../../ui/Button';
import {Card} from '../../../ui/Card';
import {Notice} from '../../../ui/Notice';
import {useIsNarrow} from '../../../ui/roomForText';

export function RecoveryCodeCard({code}: {code: string}): ReactNode {
  const {shell} = useServices();
  const [saveCode, saving] = useSaveRecoveryCodeMutation();
  const [copying, setCopying] = useState<'done' | 'failed'>();
  const groupsPerLine = useIsNarrow() ? 2 : 4;
  const lines = chunk(code.split('-'), groupsPerLine).map(groups =>
    groups.join(' '),
  );

  const handleCopy = (): void => {
    shell.copyText(code).then(
      () => setCopying('done'),
      () => setCopying('failed'),
    );
  };

  return (
    <Card style={styles.card}>
      <AppText selectable style={styles.code}>
        {lines.join('\n')}
      </AppText>
      <View style={styles.actions}>
        <View style={styles.action}>
          <Button
            kind="secondary"
            icon={copying === 'done' ? 'check' : 'content-copy'}
            label={copying === 'done' ? 'Copied' : 'Copy'}
            onPress={handleCopy}
          />
        </View>
        <View style={styles.action}>
          <Button
            kind="secondary"
            icon="tray-arrow-up"
            label="Save"
            isBusy={saving.isLoading}
            onPress={() => saveCode(code)}
          />
        </View>
      </View>
      {copying === 'failed' && (
        <Notice message="The code couldn’t be copied. Save it, or write it down." />
      )}
      <Notice message={saving.error?.message} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: space.card},
  code: {
    fontFamily: FONTS.monoBold,
    fontSize: 20,
    lineHeight: 34,
    textAlign: 'center',
  },
  actions: {flexDirection: 'row', flexWrap: 'wrap', gap: space.sm},
  action: {flexGrow: 1},
});
