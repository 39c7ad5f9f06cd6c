import { noteFields, type ProgressNote } from '@wellness/core';
import noop from 'lodash/noop';
import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { useApi, useAppDispatch, useAppSelector } from '../../redux/hooks';
import { isQueued, selectQueuedNotes } from '../../redux/notes/selectors';
import { correctQueuedNote, loadUnsentNotes, queueNote, typeCorrection } from '../../redux/notes/thunks';
import type { ApiFailure } from '../../types/api';
import type { ScreenProps } from '../../types/navigation';
import type { Correction, QueuedNote } from '../../types/notes';
import { newId } from '../../utils/device/newId';
import { FormScreen } from '../forms/FormScreen';
import { RemoveButton } from '../forms/RemoveButton';
import { useForm, type Form } from '../forms/useForm';
import { useRecordForm } from '../forms/useRecordForm';
import { useLeaveGuard } from '../frame/LeaveGuard';
import { MissingScreen, StackScreen } from '../frame/screens';
import { TextField } from '../ui/TextField';

type NoteForm = Form<{ body: string }>;

interface Props<Note> {
  note: Note;
  /** What was typed before the app was last closed. */
  resumed?: { body: string };
}

/** Each keystroke is also kept on the device, so that closing the app loses nothing. */
function CorrectionScreen({
  note,
  form,
  children,
}: PropsWithChildren<{ note: Correction['note']; form: NoteForm }>): ReactNode {
  const dispatch = useAppDispatch();
  const field = form.text('body');
  const type = (text: string): void => {
    field.onChangeText(text);
    dispatch(typeCorrection(note, text));
  };
  return (
    <FormScreen
      title="Edit note"
      form={form}
      submitLabel="Save"
      worksOffline={isQueued(note)}
      onDiscard={() => dispatch(typeCorrection(note))}
    >
      <TextField label="Note" required multiline numberOfLines={12} {...field} onChangeText={type} />
      {children}
    </FormScreen>
  );
}

function SavedNoteEditor({ note, resumed }: Props<ProgressNote>): ReactNode {
  const api = useApi();
  const dispatch = useAppDispatch();
  const { leave } = useLeaveGuard();
  const endCorrection = (): void => dispatch(typeCorrection(note));
  const [spareId] = useState(() => newId());
  const form = useRecordForm({
    resource: 'progressNotes',
    subject: 'This note',
    record: note,
    resumed,
    valuesOf: (stored) => ({ body: stored?.body ?? '' }),
    schema: noteFields,
    update: ({ id, version, body }, changes) =>
      api('updateNote', { id, version, body, ...changes }).catch(async (failure: ApiFailure) => {
        if (failure.code !== 'not_found') throw failure;
        // Another device deleted it meanwhile. What was typed here is kept, as a new note.
        const kept = { ...note, ...changes, id: spareId };
        await dispatch(
          queueNote({ ...kept, appointmentId: note.appointmentId ?? undefined, clientName: 'a client' }),
        );
        return kept;
      }),
    onSaved() {
      endCorrection();
      leave();
    },
  });
  return (
    <CorrectionScreen note={note} form={form}>
      <RemoveButton
        label="Delete note"
        question={{ title: 'Delete this note?', message: 'This cannot be undone.' }}
        remove={() => api('deleteNote', { id: note.id }).then(endCorrection)}
      />
    </CorrectionScreen>
  );
}

function QueuedNoteEditor({ note, resumed }: Props<QueuedNote>): ReactNode {
  const dispatch = useAppDispatch();
  const { leave } = useLeaveGuard();
  const form = useForm({
    initial: resumed ?? { body: note.body },
    schema: noteFields,
    async submit({ body }) {
      if (body !== note.body) await dispatch(correctQueuedNote(note, body));
      dispatch(typeCorrection(note));
      leave();
    },
  });
  return <CorrectionScreen note={note} form={{ ...form, dirty: form.values.body !== note.body }} />;
}

export function EditNoteScreen({
  route: {
    params: { id },
  },
}: ScreenProps<'EditNote'>): ReactNode {
  const dispatch = useAppDispatch();
  // After a reload this screen is drawn before the device's storage has been read.
  const [loaded, setLoaded] = useState(false);
  useEffect(
    () =>
      void dispatch(loadUnsentNotes())
        .catch(noop)
        .then(() => setLoaded(true)),
    [dispatch],
  );
  const correction = useAppSelector((state) => state.corrections[id]);
  const current = useAppSelector(
    (state) => selectQueuedNotes(state).find((note) => note.id === id) ?? state.records.progressNotes[id],
  );

  // As it was when opened, so that its sending or deletion meanwhile does not take the form away.
  const [opened, setOpened] = useState<Props<Correction['note']>>();
  const found = correction
    ? { note: correction.note, resumed: { body: correction.body } }
    : current && { note: current };
  if (loaded && found && !opened) setOpened(found);
  if (!opened) return loaded ? <MissingScreen noun="note" /> : <StackScreen title="Edit note" />;
  const { note, resumed } = opened;
  return isQueued(note) ? (
    <QueuedNoteEditor note={note} resumed={resumed} />
  ) : (
    <SavedNoteEditor note={note} resumed={resumed} />
  );
}
