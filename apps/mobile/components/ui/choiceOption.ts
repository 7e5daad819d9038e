export interface ChoiceOption<Value extends string | number> {
  value: Value;
  label: string;
}

/** Props of the controls that select one of several options. */
export interface ChoiceProps<Value extends string | number, Option = ChoiceOption<Value>> {
  options: readonly Option[];
  value: Value | null;
  onChange: (value: Value) => void;
  accessibilityLabel?: string;
}
