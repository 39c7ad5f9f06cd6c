import {
  formFields,
  PRACTICE_TYPES,
  STARTER_FORMS,
  type FormContent,
  type IntakeForm,
  type Service,
} from '@wellness/core';
import type { ReactNode } from 'react';
import { useApi, useAppSelector } from '../../redux/hooks';
import { selectActiveServices } from '../../redux/services/selectors';
import type { ScreenProps } from '../../types/navigation';
import { mergeLists } from '../../utils/mergeLists';
import { FormScreen } from '../editing/FormScreen';
import { RemoveButton } from '../editing/RemoveButton';
import { useRecordForm, type RecordForm } from '../editing/useRecordForm';
import { useLeaveGuard } from '../frame/LeaveGuard';
import { MissingScreen } from '../frame/screens';
import { Card, Section } from '../ui/Card';
import { Column } from '../ui/Layout';
import { Text } from '../ui/Text';
import { TextField } from '../ui/TextField';
import { Toggle } from '../ui/Toggle';
import { PreviewButton } from './PreviewButton';
import { QuestionList } from './QuestionList';

/** Whether each service asks for the form. It holds only the switches that were touched. */
type Asked = Record<string, boolean>;

function AskingServices({
  form,
}: {
  form: Pick<RecordForm<{ asked: Asked }>, 'id' | 'values' | 'set'>;
}): ReactNode {
  const services = useAppSelector(selectActiveServices);
  const forms = useAppSelector((state) => state.records.forms);
  const { asked } = form.values;
  if (services.length === 0) return null;
  const isOn = ({ id, formId }: Service): boolean => asked[id] ?? formId === form.id;
  const hintOf = (service: Service): string | undefined => {
    const other = service.formId !== form.id && forms[service.formId ?? '']?.name;
    if (other) return isOn(service) ? `In place of “${other}”` : `Now asks for “${other}”`;
    return isOn(service) ? (service.formYearly ? 'Every year' : 'Once') : undefined;
  };
  return (
    <Section title="Ask for it with">
      <Card>
        {services.map((service) => (
          <Toggle
            key={service.id}
            label={service.name}
            hint={hintOf(service)}
            value={isOn(service)}
            onChange={(on) => form.set({ asked: { ...asked, [service.id]: on } })}
          />
        ))}
      </Card>
      <Text variant="small" color="muted">
        Clients who are emailed get the link in their confirmation, and in their reminder until they have
        answered. To ask every year, edit the service.
      </Text>
    </Section>
  );
}

function FormEditor({ stored, starter }: { stored?: IntakeForm; starter?: FormContent }): ReactNode {
  const api = useApi();
  const { leave } = useLeaveGuard();
  const services = useAppSelector(selectActiveServices);
  const form = useRecordForm({
    resource: 'forms',
    subject: 'This form',
    record: stored,
    valuesOf(record) {
      const wording = record ?? starter;
      return {
        name: wording?.name ?? '',
        intro: wording?.intro ?? '',
        questions: wording?.questions ?? [],
        asked: {} as Asked,
      };
    },
    schema: formFields,
    create: (fields) => api('createForm', fields),
    update: ({ id, version }, changes) => api('updateForm', { id, version, ...changes }),
    combine: (typed, before, latest) => ({
      name: typed.name === before.name ? latest.name : typed.name,
      intro: typed.intro === before.intro ? latest.intro : typed.intro,
      questions: mergeLists(typed.questions, before.questions, latest.questions),
      asked: typed.asked,
    }),
    async onSaved({ id: formId }) {
      for (const { id, formId: now } of services) {
        const on = form.values.asked[id];
        if (on !== undefined && on !== (now === formId))
          await api('updateService', { id, formId: on ? formId : null });
      }
      leave();
    },
  });
  return (
    <FormScreen title={stored ? 'Edit form' : 'New form'} form={form} submitLabel="Save">
      <Column gap="lg">
        <TextField label="Name" required hint="Clients see it, also in emails." {...form.text('name')} />
        <TextField label="Introduction" multiline {...form.text('intro')} />
        {stored && <PreviewButton formId={stored.id} changed={form.dirty} />}
      </Column>
      <AskingServices form={form} />
      <QuestionList form={form} />
      {stored && (
        <Column>
          <Text variant="small" color="muted">
            Earlier answers keep the wording that the client saw, and nobody is asked again because of a
            change.
          </Text>
          <RemoveButton
            label="Delete form"
            question={{
              title: `Delete ${stored.name}?`,
              message: 'Links that were sent stop working. The answers that clients have given stay.',
            }}
            remove={() => api('deleteForm', { id: stored.id })}
          />
        </Column>
      )}
    </FormScreen>
  );
}

export function NewFormScreen({ route }: ScreenProps<'NewForm'>): ReactNode {
  const type = PRACTICE_TYPES.find((each) => each === route.params?.starter);
  return <FormEditor starter={type && STARTER_FORMS[type]} />;
}

export function EditFormScreen({ route }: ScreenProps<'EditForm'>): ReactNode {
  const stored = useAppSelector((state) => state.records.forms[route.params.id]);
  return stored ? <FormEditor stored={stored} /> : <MissingScreen noun="form" />;
}
