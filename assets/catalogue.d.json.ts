import type { Catalogue } from '@/services/api/schema.gen';

// `tercio catalogue build` validates the file, so the app does not parse it again at launch.
declare const bundledCatalogue: Catalogue;
export default bundledCatalogue;
