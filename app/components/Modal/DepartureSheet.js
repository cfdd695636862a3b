import { departureSchema, getMaxDepartureDate, isPasswordRequired } from '@bunkside/rules/stays.js';
import { getDatePart } from '@bunkside/rules/time.js';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useAppForm } from '../../hooks/useAppForm';
import { useHostelNow } from '../../hooks/useHostelNow';
import { useMe } from '../../hooks/useMe';
import DepartureField from '../access/DepartureField';
import TextField from '../form/TextField';
import FormSheet from './FormSheet';

/** A guest's own departure date. `onSubmit({ departureDate, password })` returns a promise. */
export default function DepartureSheet({ visible, ...formProps }) {
  return visible ? <DepartureForm {...formProps} /> : null;
}

function DepartureForm({ title, submitLabel, schema = departureSchema, initialDate, onSubmit, onClose }) {
  const { data: me } = useMe();
  const today = getDatePart(useHostelNow());
  const [isPasswordRequested, setIsPasswordRequested] = useState(false);
  const form = useAppForm({
    schema,
    defaultValues: { departureDate: initialDate ?? null, password: '' },
    async onSubmit({ departureDate, password }) {
      try {
        await onSubmit({ departureDate, password: password ?? undefined });
      } catch (error) {
        if (error.code !== 'password_required') throw error;
        setIsPasswordRequested(true);
        throw { ...error, fields: { password: error.message } };
      }
      onClose();
    },
  });

  const departureDate = useWatch({ control: form.control, name: 'departureDate' });
  const currentDate = me?.departureDate;
  const isPastLimit = me && isPasswordRequired({ departureDate, currentDate, maxDate: me.maxDepartureDate });
  const maxDate = getMaxDepartureDate(today);

  return (
    <FormSheet visible title={title} form={form} submitLabel={submitLabel} onClose={onClose}>
      <DepartureField form={form} minDate={today} maxDate={currentDate > maxDate ? currentDate : maxDate} />
      {(isPastLimit || isPasswordRequested) && (
        <TextField
          form={form}
          name="password"
          label="Hostel password"
          hint="For a stay this long, we ask for it again."
          type="password"
          onSubmitEditing={form.submit}
        />
      )}
    </FormSheet>
  );
}
