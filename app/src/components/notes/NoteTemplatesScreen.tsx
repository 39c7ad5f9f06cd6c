import type { ReactNode } from 'react';
import { StackScreen } from '../frame/screens';

export function NoteTemplatesScreen(): ReactNode {
  return <StackScreen title="NoteTemplates" />;
}
