import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { type KnownAccount, readAccount, readSignedOutEmails } from '../../actions/premium/account';
import { ACCOUNT_KEY } from '../../actions/premium/callBackend';

export function useAccount(): UseQueryResult<KnownAccount | null> {
  return useQuery({ queryKey: ACCOUNT_KEY, queryFn: readAccount });
}

export function useSignedOutEmails(): UseQueryResult<string[]> {
  return useQuery({ queryKey: [...ACCOUNT_KEY, 'signedOut'], queryFn: readSignedOutEmails });
}
