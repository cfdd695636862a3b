import { useState } from 'react';
import Button from '../components/Button';
import InviteSheet from '../components/Modal/InviteSheet';
import QueryState from '../components/QueryState';
import Screen from '../components/Screen';
import Section from '../components/Section';
import Skeleton from '../components/Skeleton';
import InviteList from '../components/staff/InviteList';
import OwnerRows from '../components/staff/OwnerRows';
import StaffList from '../components/staff/StaffList';
import { useAction } from '../hooks/useAction';
import { useHostel } from '../hooks/useHostel';
import { useHostelNow } from '../hooks/useHostelNow';
import { staffApi } from '../services/api/staffApi';

export default function StaffManagementScreen() {
  const { data: hostel } = useHostel();
  const now = useHostelNow();
  const staffQuery = staffApi.useGetStaffQuery();
  const invitesQuery = staffApi.useGetInvitesQuery();
  const [createInvite] = staffApi.useCreateInviteMutation();
  const [selectedInvite, setSelectedInvite] = useState(null);
  const [inviteStaff, isInviting] = useAction(async () => setSelectedInvite(await createInvite().unwrap()));

  return (
    <Screen
      title="Staff"
      subtitle={hostel?.name}
      updatedAt={staffQuery.fulfilledTimeStamp}
      footer={
        staffQuery.data && (
          <Button
            label="Invite someone"
            icon="account-plus-outline"
            busy={isInviting}
            onPress={inviteStaff}
          />
        )
      }
    >
      <QueryState query={staffQuery}>
        {(members) => (
          <>
            <Section title="Your team">
              <StaffList members={members} />
            </Section>
            <Section title="Unused invites">
              <QueryState query={invitesQuery} skeleton={<Skeleton count={1} />}>
                {(invites) => <InviteList invites={invites} now={now} onSelect={setSelectedInvite} />}
              </QueryState>
            </Section>
            {hostel && (
              <Section title="Your hostel">
                <OwnerRows hostel={hostel} members={members} />
              </Section>
            )}
          </>
        )}
      </QueryState>
      {selectedInvite && hostel && (
        <InviteSheet
          invite={selectedInvite}
          hostel={hostel}
          now={now}
          onClose={() => setSelectedInvite(null)}
        />
      )}
    </Screen>
  );
}
