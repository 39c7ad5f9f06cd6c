import type { ReactNode } from 'react';
import type { PickerProps } from '../../types/picker';
import { Field, type FieldProps } from './Field';
import { Column } from './Layout';
import { Picker } from './Picker';

export function PickerField({ grow, ...props }: FieldProps & PickerProps & { grow?: boolean }): ReactNode {
  return (
    <Column style={grow && { flexGrow: 1, alignSelf: 'flex-start' }}>
      <Field {...props}>
        <Picker {...props} invalid={!!props.error} />
      </Field>
    </Column>
  );
}
