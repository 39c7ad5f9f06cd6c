import { PRACTICE_TYPES, STARTER_FORMS, type IntakeForm, type PracticeType } from '@wellness/core';
import { useState, type ReactNode } from 'react';
import { selectForms } from '../../redux/forms/selectors';
import { useAppSelector } from '../../redux/hooks';
import { selectPractitioner } from '../../redux/practice/selectors';
import { selectActiveServices } from '../../redux/services/selectors';
import type { ScreenProps } from '../../types/navigation';
import { formatCount } from '../../utils/format/amounts';
import { OnlineButton } from '../editing/OnlineButton';
import { AddButton } from '../frame/AddButton';
import { StackScreen } from '../frame/screens';
import { useLinkTo } from '../frame/useLinkTo';
import { IconDisc } from '../ui/Badges';
import { RowGroup } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { ListRow } from '../ui/ListRow';
import { Sheet } from '../ui/Sheet';

export function FormsScreen({ navigation }: ScreenProps<'Forms'>): ReactNode {
  const linkTo = useLinkTo();
  const forms = useAppSelector(selectForms);
  const services = useAppSelector(selectActiveServices);
  const ownType = useAppSelector((state) => selectPractitioner(state)?.practiceType);
  const [choosing, setChoosing] = useState(false);
  const own = PRACTICE_TYPES.find((type) => type === ownType) ?? 'other';
  const begin = (starter?: PracticeType): void => {
    setChoosing(false);
    navigation.navigate('NewForm', starter && { starter });
  };
  const describe = ({ id, questions }: IntakeForm): string => {
    const asking = services.filter(({ formId }) => formId === id).map(({ name }) => name);
    return `${formatCount(questions.length, 'question')} · ${asking.join(', ') || 'No service asks for it'}`;
  };
  return (
    <StackScreen title="Forms" actions={<AddButton label="New form" onPress={() => setChoosing(true)} />}>
      {forms.length === 0 ? (
        <EmptyState
          icon="clipboard"
          title="Ask before they arrive"
          message="Clients fill in their health history and give consent on their own phone. You find the answers on the appointment."
        >
          <OnlineButton label={`Start from “${STARTER_FORMS[own].name}”`} onPress={() => begin(own)} />
          <OnlineButton label="Start a blank form" variant="plain" onPress={() => begin()} />
        </EmptyState>
      ) : (
        <RowGroup>
          {forms.map((form) => (
            <ListRow
              key={form.id}
              leading={<IconDisc icon="clipboard" />}
              title={form.name}
              detail={describe(form)}
              {...linkTo('EditForm', { id: form.id })}
            />
          ))}
        </RowGroup>
      )}
      <Sheet title="Start from" open={choosing} onClose={() => setChoosing(false)}>
        <RowGroup>
          <ListRow title="Blank form" onPress={() => begin()} />
          {[own, ...PRACTICE_TYPES.filter((type) => type !== own)].map((type) => (
            <ListRow key={type} title={STARTER_FORMS[type].name} onPress={() => begin(type)} />
          ))}
        </RowGroup>
      </Sheet>
    </StackScreen>
  );
}
