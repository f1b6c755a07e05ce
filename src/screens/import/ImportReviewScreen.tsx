import type {ReactNode} from 'react';
import type {ScreenProps} from '../../navigation/routes';
import {BarHeader} from '../../ui/BarHeader';
import {Button} from '../../ui/Button';
import {EmptyState} from '../../ui/EmptyState';
import {Notice} from '../../ui/Notice';
import {PinnedBar} from '../../ui/PinnedBar';
import {Screen} from '../../ui/Screen';
import {useFormat} from '../../ui/useFormat';
import {useSheet} from '../../ui/useSheet';
import {ReviewList} from './components/ReviewList';
import {SaveImportSheet} from './components/SaveImportSheet';
import {useDecisions} from './useDecisions';

export function ImportReviewScreen({
  navigation,
  route,
}: ScreenProps<'ImportReview'>): ReactNode {
  const {batch, finishedKeys = []} = route.params;
  const format = useFormat();
  const sheet = useSheet();
  const decisions = useDecisions(batch);
  const acceptedCount = decisions.toAdd.length + decisions.toMerge.length;
  const verb = decisions.toAdd.length > 0 ? 'Import' : 'Merge';
  const action = `${verb} ${format.count(acceptedCount, 'show')}`;
  const unfinished = batch.candidates.filter(
    ({key, group, canSave}) =>
      group === 'needsLook' && !canSave && !finishedKeys.includes(key),
  );

  if (batch.candidates.length === 0) {
    return (
      <Screen>
        <BarHeader title="Review" />
        <EmptyState
          picture="magnify"
          title="No shows found"
          message={`${batch.name} has nothing in it to import.`}>
          <Button label="Choose another file" onPress={navigation.goBack} />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <Screen>
      <BarHeader title="Review" />
      <ReviewList
        batch={batch}
        finishedKeys={finishedKeys}
        decisions={decisions}
      />
      <PinnedBar hasEdge>
        <Notice message={decisions.error} />
        <Button
          label={acceptedCount > 0 ? action : 'Nothing accepted yet'}
          disabled={acceptedCount === 0}
          onPress={sheet.open}
        />
      </PinnedBar>
      <SaveImportSheet
        sheet={sheet}
        title={action}
        batch={batch}
        decisions={decisions}
        unfinishedCount={unfinished.length}
      />
    </Screen>
  );
}
