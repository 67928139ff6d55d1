import bundled from '@/assets/catalogue.json';
import { createFakeServices } from '@/dev/fakes/fakeServices';
import type { Catalogue } from '@/services/api/schema.gen';

/** The app downloads the bundled catalogue with `overrides` on launch. */
export function createServicesWithCatalogue(overrides: Partial<Catalogue>) {
  const services = createFakeServices();
  const version = bundled.version + 1;
  services.server.catalogueText = JSON.stringify({ ...bundled, ...overrides, version });
  return services;
}

/** Gives every cigar one Italian price, because the bundled prices change with each import. */
export function createServicesWithPackPrice(italyPackSize: number, italyPackPriceCents: number) {
  return createServicesWithCatalogue({
    cigars: bundled.cigars.map((cigar) => ({ ...cigar, italyPackSize, italyPackPriceCents })),
  });
}
