import type {ReactNode} from 'react';
import {useController} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';
import {Field} from '../../../../ui/form/Field';
import {Icon} from '../../../../ui/Icon';
import {STAR_VALUES} from '../../../../ui/Stars';
import {Touchable} from '../../../../ui/Touchable';
import {useFormat} from '../../../../ui/useFormat';
import {useConcertForm} from './concertFormValues';

/** Tapping the chosen star again clears the rating. */
export function RatingField(): ReactNode {
  const format = useFormat();
  const {field} = useController({
    control: useConcertForm().control,
    name: 'rating',
  });
  const rating = field.value ?? 0;
  return (
    <Field label="Rating">
      <View role="radiogroup" aria-label="Rating" style={styles.stars}>
        {STAR_VALUES.map(star => (
          <Touchable
            key={star}
            role="radio"
            aria-label={format.count(star, 'star')}
            aria-checked={star === rating}
            onPress={() => field.onChange(star === rating ? null : star)}>
            <Icon
              name={star <= rating ? 'star' : 'star-outline'}
              tone={star <= rating ? 'gold' : 'secondary'}
              size={42}
            />
          </Touchable>
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({stars: {flexDirection: 'row'}});
