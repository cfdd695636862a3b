import { Platform } from 'react-native';
import { useJoinForm } from '../../hooks/useJoinForm';
import { useMe } from '../../hooks/useMe';
import { openDeviceApp } from '../../services/links';
import AuthScreen from '../AuthScreen';
import Button from '../Button';
import Notice from '../Notice';
import GuestDetailsFields from './GuestDetailsFields';
import JoinFooter from './JoinFooter';

export default function ScannedJoin({ hostel, joinKey, hasOtherStay }) {
  const { data: me } = useMe();
  const { form } = useJoinForm({ hostelId: hostel.id, joinKey });

  return (
    <AuthScreen
      compact
      title={`Welcome to ${hostel.name}`}
      subtitle="All we need is your name."
      footer={<JoinFooter form={form} submitLabel={hasOtherStay ? 'Leave and join' : 'Join'} />}
    >
      {hasOtherStay && (
        <Notice
          tone="warning"
          icon="swap-horizontal"
          title={`You’re still in ${me?.hostelName ?? 'another hostel'}`}
          message="Joining here ends that stay and cancels your sign-ups there."
        />
      )}
      <GuestDetailsFields form={form} />
      {Platform.OS === 'web' && (
        <Button
          label="Have the app? Open it"
          icon="cellphone"
          variant="secondary"
          compact
          onPress={() => openDeviceApp(`bunkside://app/join#${joinKey}`)}
        />
      )}
    </AuthScreen>
  );
}
