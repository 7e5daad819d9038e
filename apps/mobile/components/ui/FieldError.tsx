import {
  createContext,
  useContext,
  useEffect,
  useLayoutEffect,
  useRef,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { AppText } from './AppText';
import { RevealViewContext } from './FormScrollView';

/** The error messages of a FieldRow by field label. */
export type RowErrors = ReadonlyMap<string, string>;

export const SetRowErrorsContext = createContext<Dispatch<SetStateAction<RowErrors>> | null>(null);

interface FieldErrorProps {
  fieldLabel: string;
  message: string;
}

/** The error message of a field. Inside a FieldRow it is displayed below the row, where it has the full width. */
export function FieldError({ fieldLabel, message }: FieldErrorProps): ReactNode {
  const setRowErrors = useContext(SetRowErrorsContext);
  const revealView = useContext(RevealViewContext);
  const viewRef = useRef<View>(null);

  useLayoutEffect(() => {
    if (!setRowErrors) return;
    setRowErrors((errors) => new Map(errors).set(fieldLabel, message));
    return () => setRowErrors((errors) => new Map([...errors].filter(([label]) => label !== fieldLabel)));
  }, [fieldLabel, message, setRowErrors]);

  // iOS has no live regions.
  useEffect(() => {
    if (!setRowErrors) AccessibilityInfo.announceForAccessibility(message);
  }, [message, setRowErrors]);

  if (setRowErrors) return null;
  return (
    <View ref={viewRef} onLayout={() => revealView?.(viewRef.current)}>
      <AppText role="alert" variant="caption" color="danger">
        {message}
      </AppText>
    </View>
  );
}
