import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { getContact, type Contact } from '@/api/generated/client';

export function useContact(): UseQueryResult<Contact> {
  return useQuery({ queryKey: ['contact'], queryFn: () => getContact() });
}
