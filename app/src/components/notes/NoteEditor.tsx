import { sameContent, stateMeasures, type ProgressNote } from '@wellness/core';
import noop from 'lodash/noop';
import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { selectRemainingClientId } from '../../redux/clients/remainingClient';
import { useApi, useAppDispatch, useAppSelector } from '../../redux/hooks';
import { isQueued, selectQueuedNotes } from '../../redux/notes/selectors';
import {
  correctQueuedNote,
  loadUnsentNotes,
  queueNote,
  typeCorrection,
  withdrawNote,
} from '../../redux/notes/thunks';
import { useHistory } from '../../redux/sync/history';
import type { ApiFailure } from '../../types/api';
import type { ScreenProps } from '../../types/navigation';
import type { AnyNote, QueuedNote, TypedNote } from '../../types/notes';
import { newId } from '../../utils/device/newId';
import { BLANK_NOTE, typedNoteOf, typedNoteSchema } from '../../utils/notes/typedNote';
import { differences, holds } from '../../utils/recordSaver';
import { FormScreen } from '../editing/FormScreen';
import { RemoveButton } from '../editing/RemoveButton';
import { useForm, type Form } from '../editing/useForm';
import { useRecordForm } from '../editing/useRecordForm';
import { useLeaveGuard } from '../frame/LeaveGuard';
import { Text } from '../ui/Text';
import { AbsentNote } from './AbsentNote';
import { NoteFields } from './NoteFields';

interface Props<Note> {
  note: Note;
  /** What was changed before the app was last closed. */
  resumed?: Partial<TypedNote>;
}

/** Each keystroke is also kept on the device, so that closing the app loses nothing. */
function CorrectionScreen({
  note,
  form,
  children,
}: PropsWithChildren<{ note: AnyNote; form: Form<TypedNote> }>): ReactNode {
  const dispatch = useAppDispatch();
  const clientId = useAppSelector((state) => selectRemainingClientId(state, note.clientId));
  const type = (changes: Partial<TypedNote>): void => {
    form.set(changes);
    dispatch(typeCorrection(note, { ...form.values, ...changes }));
  };
  return (
    <FormScreen
      title="Edit note"
      form={form}
      submitLabel="Save"
      worksOffline={isQueued(note)}
      onDiscard={() => dispatch(typeCorrection(note))}
    >
      <NoteFields
        label="Note"
        hint={form.text('body').hint}
        clientId={clientId}
        corrects={note}
        typed={form.values}
        errorOf={form.errorOf}
        onChange={type}
      />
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
    valuesOf: (stored) => (stored ? typedNoteOf(stored) : BLANK_NOTE),
    schema: typedNoteSchema,
    update: ({ id, version }, _, content) =>
      api('updateNote', { id, version, ...content }).catch(async (failure: ApiFailure) => {
        if (failure.code !== 'not_found') throw failure;
        // Another device deleted it meanwhile. What was typed here is kept, as a new note.
        const kept = { ...note, ...content, id: spareId, editedAt: null };
        await dispatch(
          queueNote({ ...kept, appointmentId: note.appointmentId ?? undefined, clientName: 'a client' }),
        );
        return kept;
      }),
    describe: ({ measures }, before) =>
      before && holds(before, { measures })
        ? undefined
        : stateMeasures(measures).replaceAll('\n', ', ') || 'it has no measures',
    onSaved() {
      endCorrection();
      leave();
    },
  });
  return (
    <CorrectionScreen note={note} form={form}>
      <Text variant="small" color="muted">
        A corrected note is marked “Edited”, and what it said before is kept.
      </Text>
      <RemoveButton
        label="Delete note"
        question={{
          title: 'Delete this note?',
          message:
            'Its measures and earlier versions go too. The record says only that a note was deleted, and when. This cannot be undone.',
        }}
        remove={() => api('deleteNote', { id: note.id }).then(endCorrection)}
      />
    </CorrectionScreen>
  );
}

function QueuedNoteEditor({ note, resumed }: Props<QueuedNote>): ReactNode {
  const dispatch = useAppDispatch();
  const { leave } = useLeaveGuard();
  const form = useForm({
    initial: { ...typedNoteOf(note), ...resumed },
    schema: typedNoteSchema,
    async submit(content) {
      if (!sameContent(content, note)) await dispatch(correctQueuedNote(note, content));
      dispatch(typeCorrection(note));
      leave();
    },
  });
  return (
    <CorrectionScreen note={note} form={{ ...form, dirty: !holds(typedNoteOf(note), form.values) }}>
      <RemoveButton
        label="Delete note"
        worksOffline
        question={{ title: 'Delete this note?', message: 'This cannot be undone.' }}
        remove={() => dispatch(withdrawNote(note))}
      />
    </CorrectionScreen>
  );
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
  const [opened, setOpened] = useState<Props<AnyNote>>();
  const found = correction
    ? {
        note: correction.note,
        resumed: differences(
          { body: correction.body, measures: correction.measures },
          typedNoteOf(correction.note),
        ),
      }
    : current && { note: current };
  if (loaded && found && !opened) setOpened(found);
  const history = useHistory('getNote', loaded && !found && !opened && { id });
  if (!opened) return <AbsentNote title="Edit note" history={loaded ? history : 'loading'} />;
  const { note, resumed } = opened;
  return isQueued(note) ? (
    <QueuedNoteEditor note={note} resumed={resumed} />
  ) : (
    <SavedNoteEditor note={note} resumed={resumed} />
  );
}
