export { MyTasteScreen as default } from '@/components/statistics/MyTasteScreen';
