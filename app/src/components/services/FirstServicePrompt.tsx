import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { OnlineButton } from '../editing/OnlineButton';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';

export function FirstServicePrompt(): ReactNode {
  const navigation = useNavigation();
  return (
    <Card>
      <Text variant="title">What do you offer?</Text>
      <Text color="muted">Add a service with its length and price, and you can start booking clients.</Text>
      <OnlineButton label="Add service" icon="plus" onPress={() => navigation.navigate('NewService')} />
    </Card>
  );
}
