import type { ScreenTable } from '../../types/navigation';
import { FormCodeScreen } from './FormCodeScreen';
import { EditFormScreen, NewFormScreen } from './FormEditor';
import { FormResponseScreen } from './FormResponseScreen';
import { FormsScreen } from './FormsScreen';

declare module '../../types/navigation' {
  interface Screens {
    Forms: undefined;
    NewForm: { starter?: string } | undefined;
    EditForm: { id: string };
    FormResponse: { id: string };
    FormCode: { clientId: string; formId: string };
  }
}

export const intakeScreens = {
  Forms: { path: 'settings/forms', component: FormsScreen },
  NewForm: { path: 'settings/forms/new', component: NewFormScreen },
  EditForm: { path: 'settings/forms/:id', component: EditFormScreen },
  FormResponse: { path: 'form-responses/:id', component: FormResponseScreen },
  FormCode: { path: 'clients/:clientId/forms/:formId/code', component: FormCodeScreen },
} satisfies Partial<ScreenTable>;
