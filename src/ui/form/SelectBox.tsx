import type {ReactNode} from 'react';
import {AppText} from '../AppText';
import {Icon} from '../Icon';
import {Sheet} from '../Sheet';
import {Touchable} from '../Touchable';
import {useSheet} from '../useSheet';
import {OptionList, type Option} from './OptionList';
import {useBoxStyles} from './useBoxStyles';

interface Props {
  label: string;
  value: string | null;
  /** How the value reads in the box. */
  text: string | null;
  /** Called only when the list opens. */
  listOptions(): Option[];
  onChange(value: string | null): void;
}

/** Picks one value from a long list. */
export function SelectBox({
  label,
  value,
  text,
  listOptions,
  onChange,
}: Props): ReactNode {
  const styles = useBoxStyles();
  const sheet = useSheet();

  const handlePick = (picked: string | null): void => {
    onChange(picked);
    sheet.props.onDismiss();
  };

  return (
    <>
      <Touchable
        aria-label={`${label}: ${text ?? 'not set'}`}
        onPress={sheet.open}
        style={[styles.box, styles.padded]}>
        <AppText
          variant={text ? 'strong' : 'body'}
          tone={text ? 'text' : 'secondary'}
          usualLines={1}
          style={styles.value}>
          {text ?? 'Choose'}
        </AppText>
        <Icon name="chevron-down" tone="secondary" />
      </Touchable>
      <Sheet {...sheet.props} title={label}>
        <OptionList
          listOptions={listOptions}
          value={value}
          onPick={handlePick}
        />
      </Sheet>
    </>
  );
}
