-- A payment changes the amountPaid of one guest's activity record, so only that guest is notified.
CREATE TRIGGER notify_own_payment AFTER UPDATE OF paid, amount_paid ON signups
  FOR EACH ROW WHEN (NEW.membership_id IS NOT NULL AND (OLD.paid, OLD.amount_paid) <> (NEW.paid, NEW.amount_paid))
  EXECUTE FUNCTION notify_change('activities', 'hostel_id', 'membership_id');
