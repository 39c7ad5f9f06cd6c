import { isOpen, isUnproven, mergeDetails, type Client } from '@wellness/core';
import { useState, type ReactNode } from 'react';
import { selectAppointmentsOfClient } from '../../redux/appointments/selectors';
import { useApi, useAppSelector } from '../../redux/hooks';
import { selectCountry } from '../../redux/practice/selectors';
import { formatCount } from '../../utils/format/amounts';
import { formatMoment } from '../../utils/format/dates';
import { ClientAlert } from '../clients/ClientAlert';
import { ActionButton } from '../editing/ActionButton';
import { StackScreen } from '../frame/screens';
import { usePracticeClock } from '../timePickers/usePracticeClock';
import { Button } from '../ui/Button';
import { Card, Section } from '../ui/Card';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';
import { ContactLines, FieldDetail } from './ClientDetails';
import { KeptChooser } from './KeptChooser';

interface Props {
  /** The two clients. The first is proposed as the one to keep. */
  pair: [Client, Client];
  onMerged: (remaining: Client) => void;
  onChooseAnother: () => void;
}

function SharedClassNotice({ pair }: Pick<Props, 'pair'>): ReactNode {
  const { today, timeZone } = usePracticeClock();
  const shared = useAppSelector((state) => {
    const [first = [], second = []] = pair.map(({ id }) =>
      selectAppointmentsOfClient(state, id).filter(({ classId, status }) => classId && isOpen(status)),
    );
    return first.find((seat) => second.some(({ classId }) => classId === seat.classId));
  });
  if (!shared) return null;
  const when = formatMoment(Date.parse(shared.startsAt), timeZone, today);
  return (
    <Notice
      tone="warning"
      icon="users"
      message={`Both have a place in ${shared.serviceName}, ${when}. Both places stay until you remove one.`}
    />
  );
}

function EmailNotices({ from, into }: { from: Client; into: Client }): ReactNode {
  const [giver, other] = into.email ? [into, from] : [from, into];
  if (!giver.email || giver.email === other.email) return null;
  // Mail to a record's address tells of its visits and money.
  return (
    <>
      <Notice
        tone="warning"
        message={
          isUnproven(giver) &&
          `${giver.email} was typed online, and becomes their email. Make sure that it is theirs.`
        }
      />
      <Notice
        tone="info"
        icon="info"
        message={other.email && `Links that were emailed to ${other.email} will stop working.`}
      />
    </>
  );
}

export function MergePreview({ pair, onMerged, onChooseAnother }: Props): ReactNode {
  const api = useApi();
  const [keptId, setKeptId] = useState(pair[0].id);
  const [into, from] = keptId === pair[1].id ? [pair[1], pair[0]] : pair;
  const { details, leftOver } = mergeDetails(from, into, useAppSelector(selectCountry));
  const request = { id: from.id, version: from.version, intoId: into.id, intoVersion: into.version };
  const birthDatesDiffer = leftOver.some(({ field }) => field === 'birthDate');
  return (
    <StackScreen
      title="Merge clients"
      footer={
        <>
          <Text variant="small" color="muted" centered>
            A merge cannot be undone.
          </Text>
          <ActionButton
            label="Merge"
            icon="git-merge"
            action={() => api('mergeClient', request).then(onMerged)}
          />
        </>
      }
    >
      <Section
        title="Keep the details of"
        action={
          <Button
            label="Change"
            fullLabel="Change the other client"
            variant="plain"
            onPress={onChooseAnother}
          />
        }
      >
        <KeptChooser pair={pair} keptId={into.id} onChange={setKeptId} />
        <Notice
          tone="warning"
          message={birthDatesDiffer && 'Their dates of birth differ. Make sure that they are one person.'}
        />
        <SharedClassNotice pair={pair} />
      </Section>
      <Section title="Afterwards">
        <Card>
          <Text variant="title">{details.fullName}</Text>
          <Text color="muted">
            {formatCount(from.visitCount + into.visitCount, 'visit')} and{' '}
            {formatCount(from.noteCount + into.noteCount, 'note')}, with every appointment, form, pack and
            payment of both.
          </Text>
          <ClientAlert client={details} />
          <FieldDetail field="preferences" value={details.preferences} />
          <ContactLines details={details} />
        </Card>
        <EmailNotices from={from} into={into} />
      </Section>
      {leftOver.length > 0 && (
        <Section title="Kept in a note">
          <Card>
            {leftOver.map((each) => (
              <FieldDetail key={each.field} {...each} />
            ))}
          </Card>
        </Section>
      )}
    </StackScreen>
  );
}
