import {
  createContext,
  useContext,
  useLayoutEffect,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
} from 'react';

import { AppText } from './AppText';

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

  useLayoutEffect(() => {
    if (!setRowErrors) return;
    setRowErrors((errors) => new Map(errors).set(fieldLabel, message));
    return () => setRowErrors((errors) => new Map([...errors].filter(([label]) => label !== fieldLabel)));
  }, [fieldLabel, message, setRowErrors]);

  if (setRowErrors) return null;
  return (
    <AppText role="alert" aria-live="polite" variant="caption" color="danger">
      {message}
    </AppText>
  );
}
