import { meApi } from '../../services/api/meApi';
import DepartureSheet from './DepartureSheet';

/** A DepartureSheet that saves the date without counting it as an extension. */
export default function EditDepartureSheet(sheetProps) {
  const [updateMe] = meApi.useUpdateMeMutation();
  return (
    <DepartureSheet
      title="When do you leave?"
      submitLabel="Save"
      onSubmit={(departure) => updateMe(departure).unwrap()}
      {...sheetProps}
    />
  );
}
