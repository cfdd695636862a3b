import { parseCoordinates } from '@bunkside/rules/parseCoordinates.js';
import { useState } from 'react';
import Button from '../Button';
import FieldFrame from '../form/FieldFrame';
import Input from '../form/Input';
import Sheet from './Sheet';

const COORDINATES_LABEL = 'Coordinates or maps link';

export default function PinPickerSheet({ onConfirm, onClose }) {
  const [text, setText] = useState('');
  const pin = parseCoordinates(text);

  function confirmPin() {
    onConfirm(pin);
    onClose();
  }

  return (
    <Sheet
      visible
      title="Set the pin"
      footer={<Button label="Use this pin" disabled={!pin} onPress={confirmPin} />}
      onClose={onClose}
    >
      <FieldFrame label={COORDINATES_LABEL}>
        <Input label={COORDINATES_LABEL} value={text} onChangeText={setText} />
      </FieldFrame>
    </Sheet>
  );
}
