import { getDuplicateFormValues, getEditFormValues, getNewFormValues } from '@bunkside/rules/activityForm.js';
import { getDatePart } from '@bunkside/rules/time.js';
import ActivityForm from '../components/activities/ActivityForm';
import QueryState from '../components/QueryState';
import Screen from '../components/Screen';
import { useActivity } from '../hooks/useActivity';
import { useHostel } from '../hooks/useHostel';
import { useHostelNow } from '../hooks/useHostelNow';

/** Edits `params.activityId`, duplicates `params.sourceId`, or else creates a new activity. */
export default function ActivityEditorScreen({ route }) {
  const { activityId, sourceId } = route.params ?? {};
  const today = getDatePart(useHostelNow());
  if (activityId) return <ExistingActivityEditor activityId={activityId} />;
  if (sourceId) return <DuplicateActivityEditor sourceId={sourceId} today={today} />;
  return <NewActivityEditor today={today} />;
}

function NewActivityEditor({ today }) {
  const query = useHostel();
  const getValues = (hostel) => getNewFormValues(hostel, today);
  return <FormLoader title="New activity" query={query} getValues={getValues} />;
}

function DuplicateActivityEditor({ sourceId, today }) {
  const query = useActivity(sourceId);
  const getValues = (source) => getDuplicateFormValues(source, today);
  return <FormLoader title="Duplicate activity" query={query} getValues={getValues} />;
}

function ExistingActivityEditor({ activityId }) {
  const query = useActivity(activityId);
  return (
    <FormLoader
      title="Edit activity"
      query={query}
      getValues={getEditFormValues}
      activity={query.currentData}
    />
  );
}

/** Mounts the form once `query` has data. A later query error leaves the form and its values in place. */
function FormLoader({ title, query, getValues, ...formProps }) {
  if (query.currentData) {
    return <ActivityForm title={title} defaultValues={getValues(query.currentData)} {...formProps} />;
  }
  return (
    <Screen title={title}>
      <QueryState query={query} />
    </Screen>
  );
}
