import type {ReactNode} from 'react';
import type {Shortlist} from '../../../../domain/plans/battle';
import {useGetBattleYearsQuery} from '../../../../state/battleApi';
import {ChoiceChips} from '../../../../ui/ChoiceChips';

export function ShortlistChips(choice: {
  value: Shortlist;
  onChange(shortlist: Shortlist): void;
}): ReactNode {
  const {data: years = []} = useGetBattleYearsQuery();
  return (
    <ChoiceChips<Shortlist>
      scrolls
      label="Shows that take part"
      choices={[
        {value: 'topRated', label: 'Top rated', icon: 'star'},
        {value: 'all', label: 'Every show'},
        ...years.map(year => ({value: year, label: year})),
      ]}
      {...choice}
    />
  );
}
