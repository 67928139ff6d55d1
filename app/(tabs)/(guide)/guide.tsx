export { GuideScreen as default } from '@/components/reference/guide/GuideScreen';
