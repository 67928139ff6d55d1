import { z } from 'zod';

import {
  catalogueIdSchema,
  colourSchema,
  countrySchema,
  createTextSchema,
  currencySchema,
  DESCRIPTION_LIMIT,
  LENGTH_MM_RANGE,
  manufactureSchema,
  photoNameSchema,
  priceCentsSchema,
  requiredShortTextSchema,
  RING_GAUGE_RANGE,
  shortTextSchema,
} from '@/services/records/fieldSchemas';
import { syncedRecordSchema } from '@/services/records/syncedRecord';

import { createEmptyPhaseNote, phaseNotesSchema, PHASES } from './phases';

export const STRENGTHS = [1, 2, 3, 4, 5] as const;
export const DRAWS = ['tight', 'good', 'loose'] as const;
export const BURNS = ['even', 'wavy', 'uneven'] as const;

/** The technical data of a cigar, which a prefill copies into a tasting. */
export const cigarDetailsSchema = z.object({
  catalogueCigarId: catalogueIdSchema.nullable(),
  name: requiredShortTextSchema,
  brand: requiredShortTextSchema,
  country: countrySchema,
  vitola: shortTextSchema,
  format: shortTextSchema,
  colour: colourSchema.nullable(),
  manufacture: manufactureSchema.nullable(),
  ringGauge: z.int().min(RING_GAUGE_RANGE.min).max(RING_GAUGE_RANGE.max).nullable(),
  lengthMm: z.int().min(LENGTH_MM_RANGE.min).max(LENGTH_MM_RANGE.max).nullable(),
  priceCents: priceCentsSchema.nullable(),
  currency: currencySchema,
});

export const tastingSchema = z.object({
  ...syncedRecordSchema.shape,
  ...cigarDetailsSchema.shape,
  tastedOn: z.iso.date(),
  /** The photo's file name on this phone. Null until a synced entry's photo is downloaded. */
  photoUri: photoNameSchema.nullable(),
  photoRemoteKey: photoNameSchema.nullable(),
  phases: phaseNotesSchema,
  overall: createTextSchema(DESCRIPTION_LIMIT),
  finalScore: z.int().min(0).max(100).nullable(),
  strength: z.literal(STRENGTHS).nullable(),
  draw: z.enum(DRAWS).nullable(),
  burn: z.enum(BURNS).nullable(),
  pairing: shortTextSchema,
  isFavourite: z.boolean(),
  createdAt: z.iso.datetime(),
});

export type CigarDetails = z.infer<typeof cigarDetailsSchema>;

export type Tasting = z.infer<typeof tastingSchema>;

type PhotoFields = Pick<Tasting, 'photoUri' | 'photoRemoteKey'>;

/** The fields of the Entry editor. */
export type EntryFields = CigarDetails & PhotoFields & Pick<Tasting, 'tastedOn'>;

export function createPhotoFields(photoName: string | null): PhotoFields {
  return { photoUri: photoName, photoRemoteKey: photoName };
}

export function createTasting(id: string, fields: EntryFields, now: Date): Tasting {
  return {
    ...fields,
    id,
    phases: PHASES.map(createEmptyPhaseNote),
    overall: '',
    finalScore: null,
    strength: null,
    draw: null,
    burn: null,
    pairing: '',
    isFavourite: false,
    createdAt: now.toISOString(),
    updatedAt: now.toISOString(),
    deleted: false,
    syncState: 'local',
  };
}
