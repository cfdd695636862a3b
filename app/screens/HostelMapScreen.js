import Screen from '../components/Screen';

export default function HostelMapScreen() {
  return <Screen isTab title="HostelMap" />;
}
