import { useNavigation } from '@react-navigation/native';
import { isAnswered, type Appointment } from '@wellness/core';
import type { ReactNode } from 'react';
import { selectLatestAnswersOf, selectMissingForm, type LatestAnswers } from '../../redux/forms/selectors';
import { useApi, useAppSelector } from '../../redux/hooks';
import { formatCount } from '../../utils/format/amounts';
import { ActionButton } from '../editing/ActionButton';
import { Pill } from '../ui/Badges';
import { Button } from '../ui/Button';
import { Card, Section } from '../ui/Card';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { useNow } from '../ui/useNow';
import { Answers, FlaggedAnswers } from './Answers';
import { SendForm } from './SendForm';
import { useSentOn } from './useSentOn';

/** Where few are flagged, the first of the others make up this number. */
const AT_LEAST_SHOWN = 3;

function ResponseCard({ response, flagged, others }: LatestAnswers): ReactNode {
  const api = useApi();
  const navigation = useNavigation();
  const sentOn = useSentOn();
  const { id, formName, answers, read } = response;
  const room = Math.max(0, AT_LEAST_SHOWN - flagged.filter(isAnswered).length);
  const label = answers.length > 1 ? `All ${formatCount(answers.length, 'answer')}` : 'Open';
  return (
    <Card>
      <Row>
        <Column grow gap="xxs">
          <Text variant="strong">{formName}</Text>
          <Text variant="small" color="muted">
            Filled in on {sentOn(response)}
          </Text>
        </Column>
        {!read && <Pill label="New" tone="info" />}
      </Row>
      <FlaggedAnswers brief answers={flagged} />
      <Answers brief answers={others.filter(isAnswered).slice(0, room)} />
      <Row wrap gap="sm">
        <Button
          grow
          label={label}
          fullLabel={`${label}: ${formName}`}
          variant="plain"
          onPress={() => navigation.navigate('FormResponse', { id })}
        />
        {!read && (
          <ActionButton
            grow
            label="Mark as read"
            variant="plain"
            action={() => api('markFormResponseRead', { id })}
          />
        )}
      </Row>
    </Card>
  );
}

/** The client's latest answers to every form, since an allergy matters whichever service asked about it. */
export function VisitForms({ appointment }: { appointment: Appointment }): ReactNode {
  const now = useNow();
  const client = useAppSelector((state) => state.records.clients[appointment.clientId ?? '']);
  const missing = useAppSelector((state) => selectMissingForm(state, appointment, now));
  const latest = useAppSelector((state) => selectLatestAnswersOf(state, appointment.clientId));
  if (!client || (!missing && latest.length === 0)) return null;
  const hasLapsed = latest.some(({ response }) => response.formId === missing?.id);
  return (
    <Section title="Forms">
      {missing && (
        <Card>
          <Column gap="xs">
            <Row>
              <Pill label="Form missing" icon="alert-circle" tone="warning" />
            </Row>
            <Text>
              “{missing.name}” {hasLapsed ? 'is due again after a year' : 'has not been filled in'}.
            </Text>
          </Column>
          <SendForm client={client} form={missing} />
        </Card>
      )}
      {latest.map((answers) => (
        <ResponseCard key={answers.response.id} {...answers} />
      ))}
    </Section>
  );
}
