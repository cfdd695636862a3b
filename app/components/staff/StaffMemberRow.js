import Avatar from '../Avatar';
import ListRow from '../ListRow';

export default function StaffMemberRow({ member, ...rowProps }) {
  return (
    <ListRow
      leading={<Avatar id={member.userId} name={member.name} photoUrl={member.photoUrl} />}
      title={member.name}
      subtitle={member.email}
      {...rowProps}
    />
  );
}
