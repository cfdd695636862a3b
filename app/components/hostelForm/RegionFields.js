import { lazy, Suspense } from 'react';
import Skeleton from '../Skeleton';

// Metro moves a module that two lazy screens share into the start-up script. This keeps the zone list out of it.
const RegionPickers = lazy(() => import('./RegionPickers'));

export default function RegionFields({ form }) {
  return (
    <Suspense fallback={<Skeleton count={2} />}>
      <RegionPickers form={form} />
    </Suspense>
  );
}
