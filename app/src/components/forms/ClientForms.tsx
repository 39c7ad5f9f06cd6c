import type { Client } from '@wellness/core';
import { useState, type ReactNode } from 'react';
import { selectForms, selectResponsesOf } from '../../redux/forms/selectors';
import { useAppSelector } from '../../redux/hooks';
import { useHistory } from '../../redux/sync/history';
import { OnlineButton } from '../editing/OnlineButton';
import { HistoryNotice } from '../frame/HistoryNotice';
import { useLinkTo } from '../frame/useLinkTo';
import { IconDisc, Pill } from '../ui/Badges';
import { Section } from '../ui/Card';
import { Chips } from '../ui/Chips';
import { GrowingList } from '../ui/GrowingList';
import { Row } from '../ui/Layout';
import { ListRow } from '../ui/ListRow';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { SendForm } from './SendForm';
import { useSentOn } from './useSentOn';

function SendFormButton({ client }: { client: Client }): ReactNode {
  const forms = useAppSelector(selectForms);
  const [open, setOpen] = useState(false);
  const [chosenId, setChosenId] = useState<string>();
  const form = forms.find(({ id }) => id === chosenId) ?? forms[0];
  if (!form) return null;
  const close = (): void => setOpen(false);
  return (
    <>
      <OnlineButton label="Send" fullLabel="Send a form" variant="plain" onPress={() => setOpen(true)} />
      <Sheet title="Send a form" open={open} onClose={close}>
        <Chips
          label="Form"
          options={forms.map(({ id, name }) => ({ value: id, label: name }))}
          value={form.id}
          onChange={setChosenId}
        />
        <SendForm client={client} form={form} onLeave={close} />
      </Sheet>
    </>
  );
}

export function ClientForms({ client }: { client: Client }): ReactNode {
  const linkTo = useLinkTo();
  const sentOn = useSentOn();
  const hasForms = useAppSelector((state) => selectForms(state).length > 0);
  const responses = useAppSelector((state) => selectResponsesOf(state, client.id));
  // The device always holds a client's latest, so without one there is nothing to fetch.
  const status = useHistory('listFormResponses', responses.length > 0 && { clientId: client.id });
  if (!hasForms && responses.length === 0) return null;
  return (
    <Section title="Forms" action={<SendFormButton client={client} />}>
      {responses.length === 0 && <Text color="muted">None filled in yet.</Text>}
      <GrowingList
        items={responses}
        first={3}
        renderItem={(response) => {
          const { id, formId, formName, read } = response;
          const isLatest = responses.find((other) => other.formId === formId) === response;
          return (
            <ListRow
              key={id}
              leading={<IconDisc icon="clipboard" tone={isLatest ? 'accent' : 'neutral'} />}
              title={formName}
              detail={`${sentOn(response)}${isLatest ? '' : ' · Earlier answers'}`}
              extra={
                !read && (
                  <Row>
                    <Pill label="New" tone="info" />
                  </Row>
                )
              }
              {...linkTo('FormResponse', { id })}
            />
          );
        }}
      />
      {status === 'unavailable' && <HistoryNotice status={status} noun="answers" />}
    </Section>
  );
}
