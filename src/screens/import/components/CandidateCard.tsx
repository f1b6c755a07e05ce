import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {joinKnown} from '../../../domain/words';
import type {CheckedCandidate, Decision} from '../../../importing/review';
import {space} from '../../../theme/metrics';
import {AppText} from '../../../ui/AppText';
import {Card} from '../../../ui/Card';
import {Chip} from '../../../ui/Chip';
import {ChoiceChips, type Choice} from '../../../ui/ChoiceChips';
import {ListRow} from '../../../ui/ListRow';
import {useIsCramped} from '../../../ui/roomForText';
import {FoundShowSummary} from './FoundShowSummary';

interface Props {
  candidate: CheckedCandidate;
  /** It has been saved through the form. */
  isFinished: boolean;
  decision: Decision | undefined;
  onDecide(decision: Decision): void;
  /** Opens it in the form. */
  onFinish(): void;
}

const NEW_CHOICES: Choice<Decision>[] = [
  {value: 'skip', label: 'Skip'},
  {value: 'add', label: 'Accept', icon: 'check'},
];
const DUPLICATE_CHOICES: Choice<Decision>[] = [
  {value: 'skip', label: 'Skip'},
  {value: 'add', label: 'Keep both'},
  {value: 'merge', label: 'Merge'},
];

export function CandidateCard({
  candidate,
  isFinished,
  decision,
  onDecide,
  onFinish,
}: Props): ReactNode {
  const isCramped = useIsCramped();
  const {show, group, reason, rows, canSave} = candidate;
  const origin =
    rows &&
    (rows.length === 1
      ? `Row ${rows[0]}`
      : `Rows ${rows.join(', ')} as one show`);
  const canFinish =
    group === 'needsLook' || (group === 'skipped' && show.date !== undefined);

  if (isFinished) {
    return (
      <Card style={styles.card}>
        <ListRow
          icon="check"
          tone="success"
          title={joinKnown([show.artist ?? origin, 'Added to your diary'])}
        />
      </Card>
    );
  }
  return (
    <Card style={styles.card}>
      {(group !== 'skipped' || show.artist !== undefined) && (
        <FoundShowSummary
          show={show}
          isPassedOver={decision === 'skip' || group === 'skipped'}
        />
      )}
      <View style={styles.foot}>
        <AppText
          variant="caption"
          tone={group === 'needsLook' ? 'warning' : 'secondary'}
          usualLines={5}
          style={[styles.reason, isCramped && styles.wholeLine]}>
          {joinKnown([origin, reason])}
        </AppText>
        {canSave ? (
          <ChoiceChips
            label={show.artist ?? ''}
            choices={group === 'duplicate' ? DUPLICATE_CHOICES : NEW_CHOICES}
            value={decision}
            onChange={onDecide}
          />
        ) : (
          canFinish && (
            <Chip
              aria-label={`Open ${show.artist ?? origin} in the form`}
              icon="pencil-outline"
              label={group === 'skipped' ? 'Add anyway' : 'Finish'}
              onPress={onFinish}
            />
          )
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {paddingVertical: space.sm},
  foot: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: space.sm,
  },
  reason: {flexGrow: 1, flexBasis: 100, paddingVertical: space.sm},
  wholeLine: {flexBasis: '100%'},
});
