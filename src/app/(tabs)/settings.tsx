export { UnitSettingsScreen as default } from '@/screens/UnitSettings/UnitSettingsScreen';
