import type {Day} from '../../../../domain/dates';
import {daysOf, type FestivalDates} from '../../../../domain/plans/festival';
import type {Choice} from '../../../../ui/ChoiceChips';
import {useFormat} from '../../../../ui/useFormat';

export function useDayChoices(festival: FestivalDates): Choice<Day>[] {
  const format = useFormat();
  return daysOf(festival).map(day => ({
    value: day,
    label: format.dayInMonth(day),
  }));
}
