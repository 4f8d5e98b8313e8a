import type { ReactElement } from 'react';

export interface BoundField<Value> {
  value: Value;
  onChange: (value: Value) => void;
  error?: string;
}

interface Controlled<Value> {
  field: { value: Value; onChange: (value: NoInfer<Value>) => void };
  fieldState: { error?: { message?: string } };
}

/** For a `Controller`'s `render`: hands a control just its value, its setter and its error. */
export const bound =
  <Value>(render: (field: BoundField<Value>) => ReactElement) =>
  ({ field: { value, onChange }, fieldState }: Controlled<Value>) =>
    render({ value, onChange, error: fieldState.error?.message });
