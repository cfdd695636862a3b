import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';
import departurePicture from '../assets/departure.svg';
import HeroScreen from '../components/access/HeroScreen';
import Button from '../components/Button';
import DeleteDataSheet from '../components/Modal/DeleteDataSheet';
import Row from '../components/Row';
import { useResumeScan } from '../hooks/useJoinKey';
import { confirmAction } from '../services/confirm';
import { endSession } from '../store/sessionSlice';

export default function StayEndedScreen({ navigation }) {
  const dispatch = useDispatch();
  const [isDeleteOpen, setIsDeleteOpen] = useState(false);
  useResumeScan();

  async function signOut() {
    const isConfirmed = await confirmAction({
      title: 'Sign out of this stay?',
      message:
        'You won’t be able to delete its data from here afterwards. ' +
        'Your email, photo and profile are erased after 90 days either way.',
      confirmLabel: 'Sign out',
    });
    if (isConfirmed) dispatch(endSession());
  }

  return (
    <HeroScreen
      picture={departurePicture}
      title="Your stay has ended"
      message="Safe travels! Still here, or at your next hostel? Ask reception for the QR code or the password."
    >
      <Button label="Join again" onPress={() => navigation.navigate('GuestJoin')} />
      <Row wrap gap="md">
        <Button
          label="Delete my data"
          variant="danger"
          compact
          style={styles.action}
          onPress={() => setIsDeleteOpen(true)}
        />
        <Button label="Sign out" variant="secondary" compact style={styles.action} onPress={signOut} />
      </Row>
      <DeleteDataSheet visible={isDeleteOpen} onClose={() => setIsDeleteOpen(false)} />
    </HeroScreen>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1 } });
