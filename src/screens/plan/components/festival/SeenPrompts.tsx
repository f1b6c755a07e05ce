import type {ReactNode} from 'react';
import {hasDayCome} from '../../../../domain/plans/festival';
import {useUnmarkSetSeenMutation} from '../../../../state/festivalApi';
import {AppText} from '../../../../ui/AppText';
import {ChoiceChips} from '../../../../ui/ChoiceChips';
import {ConfirmSheet} from '../../../../ui/ConfirmSheet';
import {Sheet} from '../../../../ui/Sheet';
import {useToday} from '../../../../ui/useToday';
import {FAMILIARITY_CHOICES} from '../../../diary/components/form/choiceFields';
import {usePlanner} from './PlannerContext';
import {useDayChoices} from './useDayChoices';
import type {Answers} from './useSetActions';

/** What the planner asks on the way to marking a set as seen, or to unmarking it. */
export function SeenPrompts(): ReactNode {
  const {festival, actions} = usePlanner();
  const {subject: set, question, sheets} = actions;
  const today = useToday();
  const days = useDayChoices(festival).filter(({value}) =>
    hasDayCome(festival, value, today),
  );
  const [unmark, unmarking] = useUnmarkSetSeenMutation();
  if (!set) {
    return null;
  }

  const handleAnswer = (answer: Answers): void =>
    sheets.question.closeThen(() =>
      actions.markSeen(set, {...question?.answers, ...answer}),
    );
  const handleUnmark = async (): Promise<void> => {
    const {error} = await unmark(set.id);
    if (!error) {
      sheets.unmarking.props.onDismiss();
    }
  };

  const needsDay = question?.need === 'needsDay';
  const wording = needsDay
    ? 'Which day did they play?'
    : 'How well did you know them?';
  return (
    <>
      <Sheet {...sheets.question.props} title={set.artist}>
        <AppText tone="secondary">{wording}</AppText>
        {needsDay ? (
          <ChoiceChips
            label={wording}
            choices={days}
            value={undefined}
            onChange={day => handleAnswer({day})}
          />
        ) : (
          <ChoiceChips
            wrapsEvenly
            label={wording}
            choices={FAMILIARITY_CHOICES}
            value={undefined}
            onChange={familiarity => handleAnswer({familiarity})}
          />
        )}
      </Sheet>
      <ConfirmSheet
        {...sheets.unmarking.props}
        title={`Unmark ${set.artist}?`}
        message="This deletes the show from your diary, with its rating, photos and setlist."
        confirmLabel="Unmark and delete"
        cancelLabel="Keep it"
        isBusy={unmarking.isLoading}
        error={unmarking.error?.message}
        onConfirm={handleUnmark}
      />
    </>
  );
}
