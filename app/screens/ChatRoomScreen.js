import Screen from '../components/Screen';

export default function ChatRoomScreen() {
  return <Screen isTab title="ChatRoom" />;
}
