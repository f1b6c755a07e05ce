import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import {useRef, type ReactNode} from 'react';
import {ConfirmSheet} from './ConfirmSheet';
import {useSheet} from './useSheet';

interface LeaveGuard {
  /** Render this anywhere in the screen. */
  prompt: ReactNode;
  /** Call before leaving with the work saved. */
  allowLeaving(): void;
}

/** Asks before unsaved work is lost, whether to the close button, a swipe or Android's back button. */
export function useLeaveGuard(hasUnsavedWork: boolean): LeaveGuard {
  const navigation = useNavigation();
  const sheet = useSheet();
  const isAllowed = useRef(false);
  const blockedAction = useRef<NavigationAction>(null);

  const leave = (): void => {
    if (blockedAction.current) {
      navigation.dispatch(blockedAction.current);
    }
  };

  usePreventRemove(hasUnsavedWork, ({data}) => {
    blockedAction.current = data.action;
    if (isAllowed.current) {
      leave();
    } else {
      sheet.open();
    }
  });

  return {
    allowLeaving: () => {
      isAllowed.current = true;
    },
    prompt: (
      <ConfirmSheet
        {...sheet.props}
        title="Discard your changes?"
        message="What you entered here has not been saved."
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        onConfirm={() => sheet.closeThen(leave)}
      />
    ),
  };
}
