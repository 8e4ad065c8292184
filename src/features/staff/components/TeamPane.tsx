import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { listContentStyle, ListSection, QueryView, SkeletonList } from '@/design-system';
import { useStaffMembersQuery } from '../staffMembers';
import { AddStaffForm } from './AddStaffForm';
import { StaffMemberRow } from './StaffMemberRow';

export function TeamPane(): ReactElement {
  const { t } = useTranslation();
  const staffMembersQuery = useStaffMembersQuery();

  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={listContentStyle}>
      <AddStaffForm />
      <QueryView query={staffMembersQuery} skeleton={<SkeletonList rowCount={3} rowHeight={60} />}>
        {(members) => (
          <ListSection title={t('staff.team.listTitle')}>
            {members.map((member) => (
              <StaffMemberRow key={member.id} member={member} />
            ))}
          </ListSection>
        )}
      </QueryView>
    </ScrollView>
  );
}
