import type {ReactNode} from 'react';
import {useController} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';
import {space} from '../../../../theme/metrics';
import {CurrencyBox} from '../../../../ui/form/CurrencyBox';
import {Field} from '../../../../ui/form/Field';
import {TextBox} from '../../../../ui/form/TextBox';

interface PricedForm {
  price: string;
  currency: string;
}

/** For any form, under a `FormProvider`, that has a typed `price` and its `currency`. */
export function PriceField(): ReactNode {
  const {field, fieldState} = useController<PricedForm>({name: 'price'});
  const currency = useController<PricedForm>({name: 'currency'}).field;
  return (
    <Field
      label="Price"
      hint="Leave it blank if you don’t know. 0 is free."
      error={fieldState.error?.message}>
      <View style={styles.row}>
        <View style={styles.amount}>
          <TextBox
            ref={field.ref}
            label="Price"
            inputMode="decimal"
            value={field.value}
            onChangeText={field.onChange}
            isInvalid={fieldState.invalid}
          />
        </View>
        <View style={styles.currency}>
          <CurrencyBox value={currency.value} onChange={currency.onChange} />
        </View>
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: space.sm},
  amount: {flex: 3},
  // Wide enough for three capitals at the largest text size.
  currency: {flex: 2, minWidth: 140},
});
