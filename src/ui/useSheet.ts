import {useRef, useState} from 'react';
import {Keyboard} from 'react-native';
import type {SheetProps} from './Sheet';

export interface SheetControl {
  /** Spread these onto the sheet. */
  props: Required<Pick<SheetProps, 'isOpen' | 'onDismiss' | 'onHidden'>>;
  open(): void;
  /** Waits for the sheet to slide away. Leaving the screen or opening another sheet any sooner freezes iOS. */
  closeThen(action: () => void): void;
}

export function useSheet(): SheetControl {
  const [isOpen, setIsOpen] = useState(false);
  const nextAction = useRef<(() => void) | null>(null);
  return {
    props: {
      isOpen,
      onDismiss: () => setIsOpen(false),
      onHidden: () => {
        const action = nextAction.current;
        nextAction.current = null;
        action?.();
      },
    },
    open: () => {
      Keyboard.dismiss();
      setIsOpen(true);
    },
    closeThen: action => {
      nextAction.current = action;
      setIsOpen(false);
    },
  };
}
