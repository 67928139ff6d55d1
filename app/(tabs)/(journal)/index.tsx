export { JournalScreen as default } from '@/components/tastings/journal/JournalScreen';
