export { GirScreen as default } from '@/screens/Gir/GirScreen';
