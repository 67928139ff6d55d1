export { CataloguePickerScreen as default } from '@/components/catalogue/picker/CataloguePickerScreen';
