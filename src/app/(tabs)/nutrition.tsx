export { NutritionScreen as default } from '@/screens/Nutrition/NutritionScreen';
