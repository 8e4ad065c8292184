import type { RoleRequest, StaffMember } from '@domain/account';
import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useServices } from '@/services/services';

const STAFF_MEMBERS_QUERY_KEY = ['staffMembers'];

export function useStaffMembersQuery(): UseQueryResult<StaffMember[]> {
  const { backend } = useServices();
  return useQuery({
    queryKey: STAFF_MEMBERS_QUERY_KEY,
    queryFn: () => backend.callFunction<StaffMember[]>('listStaff', {}),
  });
}

export function useSetRoleMutation(): UseMutationResult<void, Error, RoleRequest> {
  const { backend } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (request: RoleRequest) => backend.callFunction('setRole', request),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: STAFF_MEMBERS_QUERY_KEY }),
  });
}
