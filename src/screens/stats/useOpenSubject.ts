import {useNavigation} from '@react-navigation/native';
import {
  scopeOf,
  type Named,
  type Scope,
  type SubjectKind,
} from '../../domain/scope';
import {PAGES} from './subjects';

/** Opens a subject's page. A city or a country has none, so it opens its shows within `scope`. */
export function useOpenSubject(
  kind: SubjectKind,
  scope: Scope,
): (subject: Named) => void {
  const navigation = useNavigation();
  return ({id, name}) =>
    kind === 'city' || kind === 'country'
      ? navigation.navigate('Shows', {
          title: name,
          scope: {...scope, ...scopeOf(kind, id)},
        })
      : navigation.navigate(PAGES[kind], {id});
}
