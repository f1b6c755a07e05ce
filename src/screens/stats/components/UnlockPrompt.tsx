import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {FREE_LIST_LENGTH} from '../../../domain/access';
import type {SubjectKind} from '../../../domain/scope';
import {space} from '../../../theme/metrics';
import {Button} from '../../../ui/Button';
import {Card} from '../../../ui/Card';
import {ListRow} from '../../../ui/ListRow';
import {useOpenPaywall} from '../../paywall/PaywallProvider';
import {SUBJECTS} from '../subjects';

export function UnlockPrompt({kind}: {kind: SubjectKind}): ReactNode {
  const openPaywall = useOpenPaywall();
  const {one, many} = SUBJECTS[kind];
  return (
    <Card style={styles.card}>
      <ListRow
        icon="lock"
        title={`More ${many} are waiting`}
        subtitle={`The free diary lists ${FREE_LIST_LENGTH} ${many}.`}
      />
      <Button
        label={`Unlock every ${one}`}
        onPress={() => openPaywall('library')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({card: {gap: space.sm, marginTop: space.md}});
