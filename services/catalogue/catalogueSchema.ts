import { z } from 'zod';

import type { Catalogue } from '@/services/api/schema.gen';
import { colourSchema, manufactureSchema } from '@/services/records/fieldSchemas';

import { SHAPES } from './vocabulary';

const localizedTextSchema = z.object({ en: z.string() }).catchall(z.string());
const positiveIntSchema = z.int().positive();

const countrySchema = z.object({
  code: z.string(),
  detailed: z.boolean(),
  name: localizedTextSchema,
  summary: localizedTextSchema,
  history: localizedTextSchema,
  production: localizedTextSchema,
});

const brandSchema = z.object({
  id: z.string(),
  name: z.string(),
  country: z.string(),
  history: localizedTextSchema,
});

const cigarSchema = z.object({
  id: z.string(),
  name: z.string(),
  brandId: z.string(),
  brand: z.string(),
  country: z.string(),
  vitola: z.string().nullable(),
  factoryVitola: z.string().nullable(),
  format: z.enum(SHAPES),
  colour: colourSchema.nullable(),
  manufacture: manufactureSchema.nullable(),
  ringGauge: positiveIntSchema.nullable(),
  lengthMm: positiveIntSchema.nullable(),
  wrapperCountry: z.string().nullable(),
  wrapperVariety: z.string().nullable(),
  maturationMonths: positiveIntSchema.nullable(),
  description: localizedTextSchema.nullable(),
  italyPackSize: positiveIntSchema.nullable(),
  italyPackPriceCents: z.int().nonnegative().nullable(),
});

const articleSchema = z.object({
  id: z.string(),
  section: z.enum(['guide', 'tuscan', 'humidor', 'pairings', 'classification', 'best2015']),
  free: z.boolean(),
  title: localizedTextSchema,
  summary: localizedTextSchema,
  body: localizedTextSchema,
});

const priceRowSchema = z.object({
  admCode: z.string(),
  category: z.enum(['cigar', 'cigarillo']),
  name: z.string(),
  packSize: positiveIntSchema,
  packPriceCents: z.int().nonnegative(),
  isTuscan: z.boolean(),
});

const factoryVitolaSchema = z.object({
  factoryName: z.string(),
  commonName: z.string(),
  ringGauge: positiveIntSchema,
  lengthMm: positiveIntSchema,
  format: z.enum(SHAPES),
});

const rankingSchema = z.object({
  publication: z.string(),
  rank: positiveIntSchema,
  cigarId: z.string(),
  score: z.int().nullable(),
});

const catalogueSchema: z.ZodType<Catalogue> = z.object({
  formatVersion: z.literal(1),
  version: positiveIntSchema,
  countries: z.array(countrySchema).min(1),
  brands: z.array(brandSchema).min(1),
  cigars: z.array(cigarSchema).min(1),
  articles: z.array(articleSchema).min(1),
  figures: z.record(z.string(), localizedTextSchema),
  italyPrices: z.object({ validOn: z.iso.date(), rows: z.array(priceRowSchema) }),
  vitolas: z.array(factoryVitolaSchema),
  best2015: z.array(rankingSchema),
});

/** Throws for truncated JSON, a missing field or an unsupported `formatVersion`. */
export function parseCatalogue(text: string): Catalogue {
  return catalogueSchema.parse(JSON.parse(text));
}
