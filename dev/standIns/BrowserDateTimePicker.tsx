import {useRef, type CSSProperties, type ReactNode} from 'react';
import type {DateTimePickerProps} from '../../src/services/device';
import {useScheme} from '../../src/theme/useTheme';
import {Button} from '../../src/ui/Button';
import {Sheet} from '../../src/ui/Sheet';

export function BrowserDateTimePicker({
  isOpen,
  mode,
  title,
  value,
  onPick,
  onDismiss,
}: DateTimePickerProps): ReactNode {
  const input = useRef<HTMLInputElement>(null);
  const colorScheme = useScheme();
  return (
    <Sheet isOpen={isOpen} title={title} onDismiss={onDismiss}>
      <input
        ref={input}
        type={mode}
        aria-label={`${title} picker`}
        defaultValue={value}
        style={{...inputStyle, colorScheme}}
      />
      <Button
        label="Done"
        onPress={() => onPick(input.current?.value || value)}
      />
    </Sheet>
  );
}

const inputStyle: CSSProperties = {
  padding: 14,
  border: '1px solid gray',
  borderRadius: 16,
  font: '18px "Segoe UI", sans-serif',
};
