export { OtherScreen as default } from '@/components/other/OtherScreen';
