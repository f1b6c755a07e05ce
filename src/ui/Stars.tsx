import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Icon} from './Icon';

export const STAR_VALUES = [1, 2, 3, 4, 5];

export function Stars({
  rating,
  size = 15,
}: {
  rating: number;
  size?: number;
}): ReactNode {
  return (
    <View
      accessible
      role="img"
      aria-label={`${rating} of 5 stars`}
      style={styles.row}>
      {STAR_VALUES.map(star => (
        <Icon
          key={star}
          name={star <= rating ? 'star' : 'star-outline'}
          tone={star <= rating ? 'gold' : 'secondary'}
          size={size}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({row: {flexDirection: 'row'}});
