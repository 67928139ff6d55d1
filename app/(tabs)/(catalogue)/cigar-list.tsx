export { CigarListScreen as default } from '@/components/reference/countries/CigarListScreen';
