import Screen from '../components/Screen';

export default function CreateHostelScreen() {
  return <Screen isTab title="CreateHostel" />;
}
