import { createPoolWithTimeouts } from './database/pool.js';
import { createPhotonGeocoder } from './geocoding/photonGeocoder.js';
import { createSmtpMailer } from './mail/smtpMailer.js';
import { createDiskPhotoStore } from './photos/diskPhotoStore.js';
import { createMapboxConfig } from './places/mapboxConfig.js';

/** Creates the production implementation of everything that the server depends on. */
export function createAdapters(settings) {
  return {
    pool: createPoolWithTimeouts(settings.databaseUrl),
    clock: { now: () => new Date() },
    mailer: createSmtpMailer(settings),
    photoStore: createDiskPhotoStore(settings.photoDirectory),
    geocoder: settings.geocoderUrl ? createPhotonGeocoder(settings.geocoderUrl) : null,
    mapConfig: createMapboxConfig(settings.mapboxToken),
  };
}
