import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import { basename, join } from 'node:path';

/** Stores the sizes of each photo as files in one directory per photo, under `rootDirectory`. */
export function createDiskPhotoStore(rootDirectory) {
  function getPhotoDirectory(url) {
    const name = basename(url, '.jpg');
    return join(rootDirectory, name.slice(0, 2), name);
  }

  return {
    async save(url, buffersBySize) {
      const directory = getPhotoDirectory(url);
      await mkdir(directory, { recursive: true });
      for (const [size, buffer] of Object.entries(buffersBySize)) {
        await writeFile(join(directory, `${size}.jpg`), buffer, { flush: true });
      }
    },

    /** Returns the JPEG data, or null when there is no such photo. */
    async read(url, size) {
      try {
        return await readFile(join(getPhotoDirectory(url), `${size}.jpg`));
      } catch (error) {
        if (error.code === 'ENOENT') return null;
        throw error;
      }
    },

    async remove(url) {
      await rm(getPhotoDirectory(url), { recursive: true, force: true });
    },
  };
}
