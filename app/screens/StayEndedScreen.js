import { RETENTION_DAYS } from '@bunkside/rules/stays.js';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import departurePicture from '../assets/departure.svg';
import receptionPicture from '../assets/reception.svg';
import HeroScreen from '../components/access/HeroScreen';
import Button from '../components/Button';
import DeleteDataSheet from '../components/Modal/DeleteDataSheet';
import Row from '../components/Row';
import { useResumeScan } from '../hooks/useJoinKey';
import { confirmAction } from '../services/confirm';
import { forgetEarlierStays } from '../services/earlierStays';
import { endSession, selectIsDeclined } from '../store/sessionSlice';

const ENDED_CONTENT = {
  picture: departurePicture,
  title: 'Your stay has ended',
  message:
    'Safe travels! Upcoming sign-ups were released; reception handles paid seats and refunds. ' +
    'To join again, ask for the QR code or the password.',
};
const DECLINED_CONTENT = {
  picture: receptionPicture,
  title: 'Please ask at reception',
  message:
    'Your request to join has been closed. If you’re staying here, talk to the desk and then try again.',
};

export default function StayEndedScreen({ navigation }) {
  const dispatch = useDispatch();
  const isDeclined = useSelector(selectIsDeclined);
  const [isDeleteOpen, setIsDeleteOpen] = useState(false);
  useResumeScan();

  async function signOut() {
    const isConfirmed = await confirmAction({
      title: 'Sign out?',
      message:
        'You won’t be able to delete your data from here afterwards. ' +
        `Your email, photo and profile are erased after ${RETENTION_DAYS} days either way.`,
      confirmLabel: 'Yes, sign out',
    });
    if (!isConfirmed) return;
    await forgetEarlierStays();
    dispatch(endSession());
  }

  return (
    <HeroScreen {...(isDeclined ? DECLINED_CONTENT : ENDED_CONTENT)}>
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
