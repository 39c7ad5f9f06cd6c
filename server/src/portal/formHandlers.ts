import type { Handlers } from '../base/http/handler';
import { answerForm, openForm } from './answerForm';

export const portalFormHandlers = {
  getPublicForm: async ({ context, params }) => (await openForm(context, params.formToken)).form,

  answerForm: ({ context, params, body, ip }) => answerForm(context, params.formToken, body, ip),
} satisfies Partial<Handlers>;
