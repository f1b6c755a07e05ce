import type {ReactNode} from 'react';
import {View} from 'react-native';
import {Meter} from './charts/Meter';

export function ProgressBar({
  label,
  share,
}: {
  label: string;
  share: number;
}): ReactNode {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(share * 100)}>
      <Meter share={share} />
    </View>
  );
}
