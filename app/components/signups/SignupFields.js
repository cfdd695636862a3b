import TextField from '../form/TextField';
import PaymentFields from './PaymentFields';

/** The fields that adding and editing an entry share. */
export default function SignupFields({ form, activity }) {
  return (
    <>
      <TextField
        form={form}
        name="name"
        label="Name"
        icon="account-outline"
        autoCapitalize="words"
        autoCorrect={false}
      />
      <TextField form={form} name="email" label="Email (optional)" type="email" autoComplete="off" />
      {activity.status !== 'cancelled' && <PaymentFields form={form} activity={activity} />}
      <TextField
        form={form}
        name="note"
        label="Note (optional)"
        icon="note-text-outline"
        placeholder="Only staff see it"
      />
    </>
  );
}
