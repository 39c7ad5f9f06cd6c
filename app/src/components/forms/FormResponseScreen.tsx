import { useIsFocused, useNavigation } from '@react-navigation/native';
import { wordSignature, type Answer, type DatedAnswer, type WordedResponse } from '@wellness/core';
import noop from 'lodash/noop';
import { useEffect, type ReactNode } from 'react';
import { callApi } from '../../redux/api';
import { selectClientName } from '../../redux/appointments/selectors';
import { partByFlag, selectLatestAnswersOf, selectResponse } from '../../redux/forms/selectors';
import { useAppDispatch, useAppSelector, useOffline } from '../../redux/hooks';
import { useHistory } from '../../redux/sync/history';
import type { ScreenProps } from '../../types/navigation';
import { formatDate } from '../../utils/format/dates';
import { HistoryNotice } from '../frame/HistoryNotice';
import { MissingScreen, StackScreen } from '../frame/screens';
import { Avatar } from '../ui/Badges';
import { Button } from '../ui/Button';
import { Card, RowGroup } from '../ui/Card';
import { Detail } from '../ui/Detail';
import { Column } from '../ui/Layout';
import { ListRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';
import { Answers, FlaggedAnswers } from './Answers';
import { CopyAnswerButton } from './CopyAnswerButton';
import { useSentOn } from './useSentOn';

function useMarkRead({ id, read }: WordedResponse): void {
  const dispatch = useAppDispatch();
  const looking = useIsFocused();
  const offline = useOffline();
  useEffect(() => {
    if (!read && looking && !offline) dispatch(callApi('markFormResponseRead', { id })).catch(noop);
  }, [id, read, looking, offline, dispatch]);
}

function ResponseDetail({ response }: { response: WordedResponse }): ReactNode {
  const navigation = useNavigation();
  const sentOn = useSentOn();
  const { clientId, formId, formName, intro, signature } = response;
  const name = useAppSelector((state) => selectClientName(state, clientId));
  const form = useAppSelector((state) => state.records.forms[formId]);
  const standing = useAppSelector((state) => selectLatestAnswersOf(state, clientId)).find(
    (each) => each.response.formId === formId,
  );
  const latest = standing?.response ?? response;
  const [flagged, others] = partByFlag(response.answers, form);
  const isLatest = latest.id === response.id;
  const earlier = (answers: DatedAnswer[] = []): DatedAnswer[] =>
    answers.filter(({ earlierAt }) => isLatest && earlierAt);
  const [earlierFlagged, earlierOthers] = [earlier(standing?.flagged), earlier(standing?.others)];
  const copyButton = (answer: Answer): ReactNode =>
    isLatest && <CopyAnswerButton answer={answer} clientId={clientId} flagged={answer.flagged} />;
  useMarkRead(response);
  return (
    <StackScreen title={formName}>
      <Column>
        <RowGroup>
          <ListRow
            leading={<Avatar name={name} />}
            title={name}
            detail={`Filled in on ${sentOn(response)}`}
            onPress={() => navigation.navigate('Client', { id: clientId }, { pop: true })}
          />
        </RowGroup>
        <Notice
          tone="info"
          icon="clock"
          message={!isLatest && `There are newer answers, from ${sentOn(latest)}.`}
        >
          <Button
            label="Show the newest"
            variant="plain"
            onPress={() => navigation.navigate('FormResponse', { id: latest.id })}
          />
        </Notice>
        <FlaggedAnswers answers={flagged} actionFor={copyButton} />
        {earlierFlagged.length + earlierOthers.length > 0 && (
          <Card>
            <Text variant="strong">Not answered this time</Text>
            <FlaggedAnswers answers={earlierFlagged} actionFor={copyButton} />
            <Answers answers={earlierOthers} actionFor={copyButton} />
          </Card>
        )}
        {others.length > 0 && (
          <Card>
            <Answers answers={others} actionFor={copyButton} />
          </Card>
        )}
        {(signature ?? intro) && (
          <Card>
            <Detail label="Signature" value={signature && wordSignature(signature, formatDate)} />
            <Detail label="Introduction, as it was shown" value={intro} />
          </Card>
        )}
      </Column>
    </StackScreen>
  );
}

export function FormResponseScreen({ route }: ScreenProps<'FormResponse'>): ReactNode {
  const { id } = route.params;
  const response = useAppSelector((state) => selectResponse(state, id));
  const status = useHistory('getFormResponse', !response && { id });
  if (response) return <ResponseDetail key={id} response={response} />;
  if (status === 'complete') return <MissingScreen noun="response" />;
  return (
    <StackScreen title="Form">
      <HistoryNotice status={status} noun="answers" />
    </StackScreen>
  );
}
