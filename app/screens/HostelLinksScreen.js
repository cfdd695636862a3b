import { getNextKeyProps, getSubmitKeyProps } from '../components/form/returnKeyProps';
import TextField from '../components/form/TextField';
import FormSection from '../components/hostelForm/FormSection';
import HostelFormScreen from '../components/hostelForm/HostelFormScreen';
import PlaceholderHelp from '../components/hostelForm/PlaceholderHelp';
import ReservationLinkField from '../components/hostelForm/ReservationLinkField';
import { useSession } from '../hooks/useSession';

const FIELD_NAMES = ['reservationUrl', 'offerText', 'promoCode', 'reviewUrl'];

export default function HostelLinksScreen() {
  const { isOwner } = useSession();
  return (
    <HostelFormScreen title="Reservations and reviews" fieldNames={FIELD_NAMES}>
      {(form) => (
        <>
          <FormSection title="Extra nights">
            <ReservationLinkField
              form={form}
              hint={isOwner ? '“Extend your stay” opens it.' : 'The owner gets an email when it changes.'}
              multiline
            />
            <PlaceholderHelp />
          </FormSection>
          <FormSection title="A reason to stay (optional)">
            <TextField
              form={form}
              name="offerText"
              label="Offer"
              hint="One line, such as “10% off extra nights”."
              icon="tag-heart-outline"
              {...getNextKeyProps(form, 'promoCode')}
            />
            <TextField
              form={form}
              name="promoCode"
              label="Promo code"
              hint="Guests tap to copy it. Set it up on your booking page too."
              icon="ticket-percent-outline"
              type="verbatim"
              {...getNextKeyProps(form, 'reviewUrl')}
            />
          </FormSection>
          <FormSection title="Reviews (optional)">
            <TextField
              form={form}
              name="reviewUrl"
              label="Review link"
              hint="Every guest is invited to leave a review on their last day."
              placeholder="https://"
              type="url"
              {...getSubmitKeyProps(form)}
            />
          </FormSection>
        </>
      )}
    </HostelFormScreen>
  );
}
