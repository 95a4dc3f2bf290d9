export { FormulasScreen as default } from '@/screens/Formulas/FormulasScreen';
