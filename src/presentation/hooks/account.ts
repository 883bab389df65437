import { useMutation, useQuery } from '@tanstack/react-query';
import { useSelector } from 'react-redux';

import {
  addRole,
  deleteAccount,
  fetchAccount,
  fetchDeletionBlockers,
  requestCode,
  revokeAllSessions,
  revokeRefreshToken,
  updateAccount,
  verifyCode,
} from '../../data/api/account';
import type {
  Role,
  UpdateAccountRequest,
} from '../../data/api/generated/types';
import { PERSISTED_QUERY_OPTIONS } from '../../data/cache/queryOptions';
import type { CodeRequest, SignUpRole } from '../../domain/forms/signInForm';
import { canUseRole, getDefaultRole } from '../../domain/roles';
import {
  selectActiveRole,
  selectIsSignedIn,
  startSession,
} from '../redux/sessionSlice';
import { useApi, useRuntime } from '../runtime/RuntimeContext';

const accountKey = ['account'];
const deletionBlockersKey = ['deletionBlockers'];

export function useAccount() {
  const api = useApi();
  return useQuery({
    ...PERSISTED_QUERY_OPTIONS,
    queryKey: accountKey,
    queryFn: () => fetchAccount(api),
    enabled: useSelector(selectIsSignedIn),
  });
}

/** Returns the selected role, or "fan" if the account no longer has it. */
export function useActiveRole(): Role {
  const role = useSelector(selectActiveRole);
  const account = useAccount().data;
  return !account || canUseRole(account.roles, role) ? role : 'fan';
}

export function useUpdateAccount() {
  const { api, queryClient } = useRuntime();
  return useMutation({
    mutationFn: (request: UpdateAccountRequest) => updateAccount(api, request),
    onSuccess: account => queryClient.setQueryData(accountKey, account),
  });
}

export function useRequestCode() {
  const api = useApi();
  return useMutation({
    mutationFn: (request: CodeRequest) => requestCode(api, request),
  });
}

/** Signs in. Without `initialRole`, the account's default role becomes active. */
export function useVerifyCode(email: string, initialRole: Role | null) {
  const { api, queryClient, store } = useRuntime();
  return useMutation({
    mutationFn: (code: string) => verifyCode(api, { email, code }),
    onSuccess: async ({ tokens, account }) => {
      await api.tokenManager.saveTokens(tokens);
      // What a guest has loaded lacks the account's part, such as the shops that it follows.
      void queryClient.invalidateQueries();
      queryClient.setQueryData(accountKey, account);
      store.dispatch(
        startSession(initialRole ?? getDefaultRole(account.roles)),
      );
    },
  });
}

export function useAddRole() {
  const { api, queryClient } = useRuntime();
  return useMutation({
    mutationFn: (role: SignUpRole) => addRole(api, { role }),
    onSuccess: account => queryClient.setQueryData(accountKey, account),
  });
}

export function useSignOut(): () => Promise<void> {
  const runtime = useRuntime();
  return () => {
    const { tokens } = runtime.api.tokenManager;
    if (tokens) {
      // Signing out also works offline. The token is then only deleted from the device.
      revokeRefreshToken(runtime.api, tokens.refreshToken).catch(() => {});
    }
    return runtime.clearSession();
  };
}

export function useSignOutEverywhere() {
  const runtime = useRuntime();
  return useMutation({
    mutationFn: () => revokeAllSessions(runtime.api),
    onSuccess: () => runtime.clearSession(),
  });
}

export function useDeletionBlockers() {
  const api = useApi();
  return useQuery({
    queryKey: deletionBlockersKey,
    queryFn: () => fetchDeletionBlockers(api),
  });
}

export function useDeleteAccount() {
  const runtime = useRuntime();
  return useMutation({
    mutationFn: () => deleteAccount(runtime.api),
    onSuccess: () => runtime.clearSession(),
    onError: () =>
      runtime.queryClient.invalidateQueries({ queryKey: deletionBlockersKey }),
  });
}
