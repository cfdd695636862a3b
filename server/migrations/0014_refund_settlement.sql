-- When staff marked a due refund as refunded or kept. Null for a refund that is due, or never was.
ALTER TABLE refunds ADD COLUMN settled_at timestamptz;
