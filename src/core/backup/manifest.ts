import { array, number, object, string, type InferType } from 'yup';
import { refuse } from '../base/refusal';

export const MANIFEST_NAME = 'manifest.json';
export const DATABASE_NAME = 'book.db';
export const FORMAT = { format: 'contractor-crm-backup', version: 1 };

export const PROBLEMS = {
  foreign: 'This file is not a backup from this app. Choose a zip file that “Back up now” made.',
  truncated: 'This zip file is cut short, or is not really a zip. Copy or download it again.',
  altered: 'This backup has been altered or damaged since it was made. Try another copy of it.',
  newer: 'This backup was made by a newer version of the app. Update the app to restore it.',
  escaping: 'This file names a path outside the app’s own folder, so it is not safe to restore.',
  damaged: 'The records in this copy are damaged. Choose another backup or snapshot.',
};

const headSchema = object({
  format: string().required().oneOf([FORMAT.format]),
  version: number().required(),
});

const manifestSchema = headSchema.shape({
  createdAt: string()
    .required()
    .test((text) => !Number.isNaN(Date.parse(text))),
  /** The database, then the stored files. */
  entries: array(
    object({ name: string().required(), size: number().required(), sha256: string().required() }),
  ).required(),
  /** Stored files that were already gone when the backup was made. */
  missing: array(string().required()).required(),
});

export type Manifest = InferType<typeof manifestSchema>;
export type ManifestEntry = Manifest['entries'][number];

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return refuse(PROBLEMS.altered);
  }
}

export function parseManifest(text: string): Manifest {
  const manifest = parseJson(text);
  if (!headSchema.isValidSync(manifest, { strict: true })) refuse(PROBLEMS.foreign);
  if (manifest.version > FORMAT.version) refuse(PROBLEMS.newer);
  if (!manifestSchema.isValidSync(manifest, { strict: true })) refuse(PROBLEMS.altered);
  return manifest;
}
