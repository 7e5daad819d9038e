import {
  createContext,
  useContext,
  useEffect,
  useLayoutEffect,
  useRef,
  useState,
  type Dispatch,
  type PropsWithChildren,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { AppText } from './AppText';
import { RevealViewContext } from './FormScrollView';

/** The error messages of a FieldErrorGroup by field label. */
type GroupErrors = ReadonlyMap<string, string>;

const SetGroupErrorsContext = createContext<Dispatch<SetStateAction<GroupErrors>> | null>(null);

interface FieldErrorProps {
  fieldLabel: string;
  message: string;
}

export function FieldError({ fieldLabel, message }: FieldErrorProps): ReactNode {
  const setGroupErrors = useContext(SetGroupErrorsContext);
  const revealView = useContext(RevealViewContext);
  const viewRef = useRef<View>(null);

  useLayoutEffect(() => {
    if (!setGroupErrors) return;
    setGroupErrors((errors) => new Map(errors).set(fieldLabel, message));
    return () => setGroupErrors((errors) => new Map([...errors].filter(([label]) => label !== fieldLabel)));
  }, [fieldLabel, message, setGroupErrors]);

  // iOS has no live regions.
  useEffect(() => {
    if (!setGroupErrors) AccessibilityInfo.announceForAccessibility(message);
  }, [message, setGroupErrors]);

  if (setGroupErrors) return null;
  return (
    <View ref={viewRef} onLayout={() => revealView?.(viewRef.current)}>
      <AppText role="alert" variant="caption" color="danger">
        {message}
      </AppText>
    </View>
  );
}

/** Displays the error messages of the fields in `children` after them, where they have the full width. */
export function FieldErrorGroup({ children }: PropsWithChildren): ReactNode {
  const [errors, setErrors] = useState<GroupErrors>(new Map());
  return (
    <>
      <SetGroupErrorsContext value={setErrors}>{children}</SetGroupErrorsContext>
      {[...errors].map(([fieldLabel, message]) => (
        <FieldError key={fieldLabel} fieldLabel={fieldLabel} message={message} />
      ))}
    </>
  );
}
