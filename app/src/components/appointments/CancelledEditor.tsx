import { noteFields, type Appointment } from '@wellness/core';
import type { ReactNode } from 'react';
import { useAppDispatch } from '../../redux/hooks';
import { writeNote } from '../../redux/notes/thunks';
import { FormScreen } from '../editing/FormScreen';
import { useForm } from '../editing/useForm';
import type { RecordForm } from '../editing/useRecordForm';
import { useLeaveGuard } from '../frame/LeaveGuard';
import { Notice } from '../ui/Notice';
import { TextField } from '../ui/TextField';
import type { AppointmentValues } from './useAppointmentForm';

interface Props {
  appointment: Appointment;
  form: RecordForm<AppointmentValues>;
}

/** What the editor becomes if its appointment is cancelled meanwhile. That cannot be edited, yet a typed note must not be lost. */
export function CancelledEditor({ appointment: { id, clientId, practitionerNote }, form }: Props): ReactNode {
  const dispatch = useAppDispatch();
  const { leave } = useLeaveGuard();
  const typed = form.values.practitionerNote.trim();
  const rescue = useForm({
    initial: {},
    schema: noteFields.partial(),
    toRequest: () => (form.dirty && typed !== '' && typed !== practitionerNote ? { body: typed } : {}),
    async submit({ body }) {
      if (body && clientId) await dispatch(writeNote({ clientId, appointmentId: id, body }));
      leave();
    },
  });
  return (
    <FormScreen
      title="Edit appointment"
      form={{ ...rescue, dirty: form.dirty }}
      submitLabel="Save"
      worksOffline
    >
      <Notice
        tone="info"
        icon="info"
        message="This appointment has been cancelled, so it cannot be changed. Saving keeps your text as a progress note for this visit."
      />
      <TextField label="Note" multiline {...form.text('practitionerNote')} error={rescue.errorOf('body')} />
    </FormScreen>
  );
}
