export { RateTableScreen as default } from '@/screens/RateTable/RateTableScreen';
