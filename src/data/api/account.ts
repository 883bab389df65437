import type { CodeRequest } from '../../domain/forms/signInForm';
import type { ApiClient } from './ApiClient';
import type {
  Account,
  AddRoleRequest,
  DeletionBlockerList,
  SignInResponse,
  UpdateAccountRequest,
  VerifyCodeRequest,
} from './generated/types';

export function requestCode(
  api: ApiClient,
  { email, role }: CodeRequest,
): Promise<void> {
  return role
    ? api.request('post', '/auth/signup', { body: { email, role } })
    : api.request('post', '/auth/login', { body: { email } });
}

export function verifyCode(
  api: ApiClient,
  body: VerifyCodeRequest,
): Promise<SignInResponse> {
  return api.request('post', '/auth/verify', { body });
}

export function revokeRefreshToken(
  api: ApiClient,
  refreshToken: string,
): Promise<void> {
  return api.request('post', '/auth/logout', { body: { refreshToken } });
}

export function fetchAccount(api: ApiClient): Promise<Account> {
  return api.request('get', '/me');
}

export function addRole(
  api: ApiClient,
  body: AddRoleRequest,
): Promise<Account> {
  return api.request('post', '/me/roles', { body });
}

export function updateAccount(
  api: ApiClient,
  body: UpdateAccountRequest,
): Promise<Account> {
  return api.request('patch', '/me', { body });
}

export function revokeAllSessions(api: ApiClient): Promise<void> {
  return api.request('delete', '/me/sessions');
}

export function fetchDeletionBlockers(
  api: ApiClient,
): Promise<DeletionBlockerList> {
  return api.request('get', '/me/deletion-blockers');
}

export function deleteAccount(api: ApiClient): Promise<void> {
  return api.request('delete', '/me');
}
