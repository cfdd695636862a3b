import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import Card from '../Card';
import ListRow from '../ListRow';
import CloseHostelSheet from '../Modal/CloseHostelSheet';
import TransferOwnershipSheet from '../Modal/TransferOwnershipSheet';

export default function OwnerRows({ hostel, members }) {
  const navigation = useNavigation();
  const [openSheetName, setOpenSheetName] = useState(null);
  const closeSheet = () => setOpenSheetName(null);
  return (
    <Card padded={false}>
      <ListRow
        icon="key-outline"
        title="Guest password"
        subtitle="Change it, or print the reception poster"
        onPress={() => navigation.navigate('GuestAccess')}
      />
      <ListRow
        icon="crown-outline"
        title="Transfer ownership"
        subtitle="Hand it to someone on your team"
        onPress={() => setOpenSheetName('transferOwnership')}
      />
      <ListRow
        icon="home-remove-outline"
        tone="danger"
        title="Close the hostel"
        subtitle="Erase it and all its data from Bunkside"
        onPress={() => setOpenSheetName('closeHostel')}
      />
      {openSheetName === 'transferOwnership' && (
        <TransferOwnershipSheet members={members} onClose={closeSheet} />
      )}
      {openSheetName === 'closeHostel' && <CloseHostelSheet hostel={hostel} onClose={closeSheet} />}
    </Card>
  );
}
