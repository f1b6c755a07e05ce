import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {CandidateGroup} from '../../../importing/found';
import type {CheckedCandidate} from '../../../importing/review';
import {TAP_SIZE} from '../../../theme/metrics';
import {AppText} from '../../../ui/AppText';
import {Touchable} from '../../../ui/Touchable';
import {useFormat} from '../../../ui/useFormat';
import type {Decisions} from '../useDecisions';

export const GROUP_LABELS: Record<CandidateGroup, string> = {
  needsLook: 'Needs a look',
  new: 'New',
  duplicate: 'In your diary',
  maybe: 'Maybe',
  skipped: 'Left out',
};

interface Props {
  group: CandidateGroup;
  candidates: CheckedCandidate[];
  decisions: Decisions;
}

export function GroupHeading({group, candidates, decisions}: Props): ReactNode {
  const format = useFormat();
  const savable = candidates.filter(candidate => candidate.canSave);
  const unaccepted = savable.filter(
    candidate => (decisions.on(candidate) ?? 'skip') === 'skip',
  );
  const action = unaccepted.length > 0 ? 'Accept all' : 'Skip all';

  const handlePress = (): void =>
    unaccepted.length > 0
      ? decisions.decide(unaccepted, group === 'duplicate' ? 'merge' : 'add')
      : decisions.decide(savable, 'skip');

  return (
    <View style={styles.heading}>
      <AppText
        role="heading"
        variant="overline"
        tone="secondary"
        style={styles.title}>
        {GROUP_LABELS[group]} · {format.number(candidates.length)}
      </AppText>
      {savable.length > 0 && (
        <Touchable
          aria-label={`${action}: ${GROUP_LABELS[group]}`}
          onPress={handlePress}
          style={styles.action}>
          <AppText variant="label" tone="accent">
            {action}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {flexDirection: 'row', alignItems: 'center', minHeight: TAP_SIZE},
  title: {flex: 1},
  action: {justifyContent: 'center'},
});
