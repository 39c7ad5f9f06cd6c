import { isPresetTemplate, noteTemplateFields, type NoteTemplate } from '@wellness/core';
import type { ReactNode } from 'react';
import { useApi, useAppSelector } from '../../redux/hooks';
import { selectTemplates } from '../../redux/notes/choices';
import type { ScreenProps } from '../../types/navigation';
import { FormScreen } from '../editing/FormScreen';
import { RemoveButton } from '../editing/RemoveButton';
import { useRecordForm } from '../editing/useRecordForm';
import { MissingScreen } from '../frame/screens';
import { Column } from '../ui/Layout';
import { TextField } from '../ui/TextField';
import { Toggle } from '../ui/Toggle';

function NoteTemplateEditor({ template }: { template?: NoteTemplate }): ReactNode {
  const api = useApi();
  const practitionerId = useAppSelector((state) => state.session.practitionerId ?? '');
  const form = useRecordForm({
    resource: 'noteTemplates',
    subject: 'This template',
    record: template,
    valuesOf: (stored) => ({
      name: stored?.name ?? '',
      body: stored?.body ?? '',
      hidden: stored?.hidden ?? false,
    }),
    schema: noteTemplateFields,
    create: (fields) => api('createNoteTemplate', fields),
    update: ({ id, version }, changes) => api('updateNoteTemplate', { id, version, ...changes }),
  });
  return (
    <FormScreen title={template ? 'Edit template' : 'New template'} form={form} submitLabel="Save">
      <Column gap="lg">
        <TextField label="Name" required {...form.text('name')} />
        <TextField
          label="Text"
          required
          multiline
          hint="Headings or questions, one on each line."
          {...form.text('body')}
        />
        {template && (
          <Toggle
            label="Offer for new notes"
            value={!form.values.hidden}
            onChange={(offered) => form.set({ hidden: !offered })}
          />
        )}
      </Column>
      {template && !isPresetTemplate(practitionerId, template.id) && (
        <RemoveButton
          label="Delete template"
          question={{
            title: `Delete ${template.name}?`,
            message: 'Notes that started from it stay as they are.',
          }}
          remove={() => api('deleteNoteTemplate', { id: template.id })}
        />
      )}
    </FormScreen>
  );
}

export function NewNoteTemplateScreen(): ReactNode {
  return <NoteTemplateEditor />;
}

export function EditNoteTemplateScreen({ route }: ScreenProps<'EditNoteTemplate'>): ReactNode {
  const template = useAppSelector(selectTemplates).find(({ id }) => id === route.params.id);
  return template ? <NoteTemplateEditor template={template} /> : <MissingScreen noun="template" />;
}
