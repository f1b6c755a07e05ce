import {useState, type ReactNode} from 'react';
import type {NameKind} from '../../domain/scope';
import {BarHeader} from '../../ui/BarHeader';
import {ChoiceChips} from '../../ui/ChoiceChips';
import {Controls} from '../../ui/Controls';
import {Screen} from '../../ui/Screen';
import {TidyList} from './components/tidy/TidyList';
import {subjectChoices} from './subjects';

const KINDS = subjectChoices<NameKind>([
  'artist',
  'song',
  'venue',
  'companion',
]);

export function TidyUpScreen(): ReactNode {
  const [kind, setKind] = useState<NameKind>('artist');
  return (
    <Screen>
      <BarHeader title="Tidy up" />
      <Controls>
        <ChoiceChips
          scrolls
          label="List"
          choices={KINDS}
          value={kind}
          onChange={setKind}
        />
      </Controls>
      <TidyList key={kind} kind={kind} />
    </Screen>
  );
}
