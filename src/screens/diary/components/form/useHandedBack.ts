import {useNavigation, useRoute} from '@react-navigation/native';
import {useEffect, useEffectEvent} from 'react';
import type {ScreenProps, StackRoutes} from '../../../../navigation/routes';

type FormScreen = ScreenProps<'ConcertForm'>;
type HandedBack = Required<
  Pick<StackRoutes['ConcertForm'], 'editedVenue' | 'editedPerformances'>
>;

/** Receives, once, what a screen opened from the form hands back through the form's params. */
export function useHandedBack<Name extends keyof HandedBack>(
  name: Name,
  onValue: (value: HandedBack[Name]) => void,
): void {
  const navigation = useNavigation<FormScreen['navigation']>();
  const value = useRoute<FormScreen['route']>().params[name] as
    HandedBack[Name] | undefined;
  const handleValue = useEffectEvent(onValue);

  useEffect(() => {
    if (value) {
      handleValue(value);
      navigation.setParams({[name]: undefined});
    }
  }, [name, navigation, value]);
}
