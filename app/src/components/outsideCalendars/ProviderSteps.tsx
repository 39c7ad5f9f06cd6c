import { useState, type ReactNode } from 'react';
import { Card, Section } from '../ui/Card';
import { Chips } from '../ui/Chips';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { PROVIDERS, type Steps } from './calendarWords';

/** What to do in another product, for the one that is chosen. */
export function ProviderSteps({ title, steps }: { title: string; steps: Steps }): ReactNode {
  const [provider, setProvider] = useState<keyof Steps>('Google');
  return (
    <Section title={title}>
      <Chips
        label="Calendar service"
        options={PROVIDERS.map((value) => ({ value, label: value }))}
        value={provider}
        onChange={setProvider}
      />
      <Card>
        {steps[provider].map((step, index) => (
          <Row key={step} gap="sm" style={{ alignItems: 'flex-start' }}>
            <Text color="muted">{`${index + 1}.`}</Text>
            <Column grow>
              <Text>{step}</Text>
            </Column>
          </Row>
        ))}
      </Card>
    </Section>
  );
}
