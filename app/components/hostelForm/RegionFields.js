import { Suspense } from 'react';
import { createLazyComponent } from '../../services/lazyComponent';
import DownloadFallback from '../DownloadFallback';

// Metro moves a module that two lazy screens share into the start-up script. This keeps the zone list out of it.
const RegionPickers = createLazyComponent(() => import('./RegionPickers'));

export default function RegionFields({ form }) {
  return (
    <Suspense fallback={<DownloadFallback count={2} />}>
      <RegionPickers form={form} />
    </Suspense>
  );
}
