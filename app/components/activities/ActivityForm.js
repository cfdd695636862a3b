import { MAX_ACTIVITY_PHOTOS } from '@bunkside/rules/activityLimits.js';
import { useWatch } from 'react-hook-form';
import { useActivityForm } from '../../hooks/useActivityForm';
import Button from '../Button';
import Card from '../Card';
import PhotosField from '../form/PhotosField';
import { getNextKeyProps } from '../form/returnKeyProps';
import TextField from '../form/TextField';
import LocationField from '../map/LocationField';
import Screen from '../Screen';
import Section from '../Section';
import PriceAndCapacityFields from './PriceAndCapacityFields';
import RepeatFields from './RepeatFields';
import ScheduleFields from './ScheduleFields';
import StatusField from './StatusField';

function getSubmitLabel(savedStatus, selectedStatus) {
  if (selectedStatus === 'draft') return 'Save draft';
  return savedStatus === 'draft' ? 'Publish' : 'Save changes';
}

/** The editor. `activity` is the live record when editing, and undefined when creating. */
export default function ActivityForm({ title, activity, defaultValues }) {
  const form = useActivityForm({ activity, defaultValues });
  const selectedStatus = useWatch({ control: form.control, name: 'status' });
  const savedStatus = activity?.status ?? 'draft';
  const footer = (
    <Button label={getSubmitLabel(savedStatus, selectedStatus)} busy={form.isSaving} onPress={form.submit} />
  );

  return (
    <Screen title={title} footer={footer}>
      <Card>
        <TextField
          form={form}
          name="title"
          label="Title"
          icon="calendar-star"
          placeholder="What’s the plan?"
        />
        <ScheduleFields form={form} />
        <RepeatFields form={form} isInSeries={Boolean(activity?.seriesId)} />
      </Card>
      <Section title="Details">
        <Card>
          <PhotosField
            form={form}
            name="photos"
            label="Photos"
            max={MAX_ACTIVITY_PHOTOS}
            hint={`Up to ${MAX_ACTIVITY_PHOTOS}. The first one is the cover.`}
          />
          <TextField
            form={form}
            name="description"
            label="Description"
            placeholder="What to expect and what to bring"
            multiline
          />
        </Card>
      </Section>
      <Section title="Where">
        <Card>
          <LocationField
            form={form}
            label="Meeting point"
            addressName="meetingPoint.label"
            latName="meetingPoint.lat"
            lngName="meetingPoint.lng"
            {...getNextKeyProps(form, 'price')}
          />
        </Card>
      </Section>
      <Section title="Price and seats">
        <Card>
          <PriceAndCapacityFields form={form} activity={activity} />
        </Card>
      </Section>
      <Card>
        <StatusField form={form} savedStatus={savedStatus} />
      </Card>
    </Screen>
  );
}
