import type { LucideIcon } from 'lucide-react-native';
import Dna from 'lucide-react-native/icons/dna';
import Droplet from 'lucide-react-native/icons/droplet';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Milk from 'lucide-react-native/icons/milk';
import Pipette from 'lucide-react-native/icons/pipette';
import Syringe from 'lucide-react-native/icons/syringe';
import Tag from 'lucide-react-native/icons/tag';

import type { SourceType } from '@/domain/nutrition/sourceForm';
import type { ColorRole } from '@/theme/palette';

/** The icon and colour that identify each source type, on Nutrition and in Settings. */
export const SOURCE_ICONS: Record<SourceType, { icon: LucideIcon; iconColor: ColorRole }> = {
  ivGlucose: { icon: Droplet, iconColor: 'carbohydrate' },
  amino: { icon: Dna, iconColor: 'protein' },
  lipid: { icon: Syringe, iconColor: 'lipid' },
  pn: { icon: FlaskConical, iconColor: 'accent' },
  drug: { icon: Pipette, iconColor: 'water' },
  breastMilk: { icon: Milk, iconColor: 'feed' },
  standard: { icon: Milk, iconColor: 'feed' },
  preterm: { icon: Milk, iconColor: 'feed' },
  fortified: { icon: Tag, iconColor: 'feed' },
};
