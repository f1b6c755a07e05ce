import {StackActions, useNavigation} from '@react-navigation/native';
import type {ConcertDraft} from '../../domain/concert';
import {useLazyCanAddConcertQuery} from '../../state/diaryApi';
import {useOpenPaywall} from '../paywall/PaywallProvider';
import type {DiaryRoutes} from './routes';

/** Opens the form for a new show, or first the paywall if the free diary is full. */
export function useAddConcert(): (
  prefill?: Partial<ConcertDraft>,
  options?: Pick<DiaryRoutes['ConcertForm'], 'endsImport' | 'finishedKeys'>,
) => Promise<void> {
  const navigation = useNavigation();
  const openPaywall = useOpenPaywall();
  const [canAddConcert] = useLazyCanAddConcertQuery();

  return async (prefill, options) => {
    // A prefilled form goes on top of one that is already open. A blank one does not, so a double tap opens one.
    const openForm = (): void =>
      prefill
        ? navigation.dispatch(
            StackActions.push('ConcertForm', {prefill, ...options}),
          )
        : navigation.navigate('ConcertForm', {}, {merge: true});
    const {data: canAdd} = await canAddConcert();
    if (canAdd === false) {
      openPaywall('concerts', openForm);
    } else {
      openForm();
    }
  };
}
