import type { ReactNode } from 'react';
import type { PickerProps } from '../../types/picker';
import { Button } from './Button';
import { Field, type FieldProps } from './Field';
import { Column, Row } from './Layout';
import { Picker } from './Picker';

/** An optional date. The system's picker has no way to choose none. */
export function ClearableDateField(props: FieldProps & Pick<PickerProps, 'value' | 'onChange'>): ReactNode {
  const { label, value, error, onChange } = props;
  return (
    <Field {...props}>
      <Row>
        <Column grow>
          <Picker mode="date" label={label} value={value} onChange={onChange} invalid={!!error} />
        </Column>
        {value !== '' && (
          <Button
            label="Clear"
            fullLabel={`Clear ${label.toLowerCase()}`}
            variant="plain"
            onPress={() => onChange('')}
          />
        )}
      </Row>
    </Field>
  );
}
