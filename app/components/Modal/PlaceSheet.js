import { useIsFocused } from '@react-navigation/native';
import PinActions from '../map/PinActions';
import PinDetails from '../map/PinDetails';
import Sheet from './Sheet';

/** The list view's counterpart of PinCard. It hides while another screen covers the Map tab. */
export default function PlaceSheet({ pin, onShowOnMap, onClose }) {
  const isFocused = useIsFocused();
  const footer = <PinActions pin={pin} onShowOnMap={onShowOnMap} />;
  return (
    <Sheet visible={isFocused} title={pin.name} footer={footer} onClose={onClose}>
      <PinDetails pin={pin} />
    </Sheet>
  );
}
