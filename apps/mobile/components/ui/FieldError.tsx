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
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';

import { AppText } from './AppText';
import { RevealViewContext } from './FormScrollView';

/** The errors of a FieldErrorGroup by field label. */
type GroupErrors = ReadonlyMap<string, FieldErrorProps>;

const SetGroupErrorsContext = createContext<Dispatch<SetStateAction<GroupErrors>> | null>(null);

interface FieldErrorProps {
  fieldLabel: string;
  message: string;
  actions?: ReactNode;
}

export function FieldError({ fieldLabel, message, actions }: FieldErrorProps): ReactNode {
  const setGroupErrors = useContext(SetGroupErrorsContext);
  const revealView = useContext(RevealViewContext);
  const viewRef = useRef<View>(null);

  useLayoutEffect(() => {
    if (!setGroupErrors) return;
    setGroupErrors((errors) => new Map(errors).set(fieldLabel, { fieldLabel, message, actions }));
    return () => setGroupErrors((errors) => new Map([...errors].filter(([label]) => label !== fieldLabel)));
  }, [fieldLabel, message, actions, setGroupErrors]);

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
      {actions && <View style={styles.actions}>{actions}</View>}
    </View>
  );
}

/** Displays the error messages of the fields in `children` after them, where they have the full width. */
export function FieldErrorGroup({ children }: PropsWithChildren): ReactNode {
  const [errors, setErrors] = useState<GroupErrors>(new Map());
  return (
    <>
      <SetGroupErrorsContext value={setErrors}>{children}</SetGroupErrorsContext>
      {[...errors].map(([fieldLabel, error]) => (
        <FieldError key={fieldLabel} {...error} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
