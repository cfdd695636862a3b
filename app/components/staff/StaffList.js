import { formatDate } from '@bunkside/rules/time.js';
import { useState } from 'react';
import Badge from '../Badge';
import Card from '../Card';
import StaffMemberSheet from '../Modal/StaffMemberSheet';
import StaffMemberRow from './StaffMemberRow';

/** `members` starts with the owner, who is the viewer. */
export default function StaffList({ members: [owner, ...staff] }) {
  const [selectedMember, setSelectedMember] = useState(null);
  return (
    <Card padded={false}>
      <StaffMemberRow member={owner} subtitle="You" trailing={<Badge label="Owner" icon="crown-outline" />} />
      {staff.map((member) => (
        <StaffMemberRow
          key={member.userId}
          member={member}
          subtitle={`Joined ${formatDate(member.addedAt, 'd LLL yyyy')}`}
          onPress={() => setSelectedMember(member)}
        />
      ))}
      {selectedMember && <StaffMemberSheet member={selectedMember} onClose={() => setSelectedMember(null)} />}
    </Card>
  );
}
