import type { CatalogueCigar } from '@/services/api/schema.gen';

/** The id is the brand followed by the name, unless `overrides` sets one. */
export function buildCatalogueCigar(overrides: Partial<CatalogueCigar> = {}): CatalogueCigar {
  const { brand = 'Partagás', name = 'Serie D No. 4' } = overrides;
  return {
    id: `${brand} ${name}`,
    name,
    brandId: brand,
    brand,
    country: 'CU',
    vitola: null,
    factoryVitola: null,
    format: 'parejo',
    colour: null,
    manufacture: null,
    ringGauge: null,
    lengthMm: null,
    wrapperCountry: null,
    wrapperVariety: null,
    maturationMonths: null,
    description: null,
    italyPackSize: null,
    italyPackPriceCents: null,
    ...overrides,
  };
}
