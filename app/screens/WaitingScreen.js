import Screen from '../components/Screen';

export default function WaitingScreen() {
  return <Screen isTab title="Waiting" />;
}
