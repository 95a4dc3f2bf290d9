export { MixerScreen as default } from '@/screens/Mixer/MixerScreen';
