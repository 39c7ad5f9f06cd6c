import { loginInput, refreshInput, registerInput, signInReply } from '../schemas/account';
import type { RouteTable } from './routeSpec';

export const accountRoutes = {
  register: {
    method: 'POST',
    path: '/auth/register',
    summary: 'Create an account and sign in',
    public: true,
    body: registerInput,
    status: 201,
    reply: signInReply,
  },
  login: {
    method: 'POST',
    path: '/auth/login',
    summary: 'Sign in',
    public: true,
    body: loginInput,
    status: 200,
    reply: signInReply,
    errors: ['unauthorized'],
  },
  refresh: {
    method: 'POST',
    path: '/auth/refresh',
    summary: 'Trade a refresh token for new tokens',
    public: true,
    body: refreshInput,
    status: 200,
    reply: signInReply,
    errors: ['unauthorized'],
  },
  logout: {
    method: 'POST',
    path: '/auth/logout',
    summary: 'End a sign-in',
    public: true,
    body: refreshInput,
    status: 204,
  },
} as const satisfies RouteTable;
