import { canChangeStatus } from '@bunkside/rules/activityStates.js';
import { useController } from 'react-hook-form';
import Chip from '../Chip';
import FieldFrame from '../form/FieldFrame';
import Row from '../Row';

const STATUS_OPTIONS = [
  { status: 'published', label: 'Published', icon: 'eye-outline', hint: 'Guests see it on the board.' },
  { status: 'draft', label: 'Draft', icon: 'pencil-outline', hint: 'Only staff see it, under Drafts.' },
  {
    status: 'cancelled',
    label: 'Cancelled',
    icon: 'cancel',
    hint: 'It leaves the board, and guests are told in the chat.',
  },
];

/** Offers the statuses that may follow `savedStatus`. */
export default function StatusField({ form, savedStatus }) {
  const { field } = useController({ control: form.control, name: 'status' });
  const options = STATUS_OPTIONS.filter(({ status }) => canChangeStatus(savedStatus, status));
  const selectedOption = options.find(({ status }) => status === field.value);
  return (
    <FieldFrame label="Status" hint={selectedOption?.hint}>
      <Row wrap>
        {options.map(({ status, label, icon }) => (
          <Chip
            key={status}
            variant="choice"
            label={label}
            icon={icon}
            selected={status === field.value}
            onPress={() => field.onChange(status)}
          />
        ))}
      </Row>
    </FieldFrame>
  );
}
