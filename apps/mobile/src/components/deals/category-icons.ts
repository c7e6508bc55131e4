import type { DealCategory } from '@patiyol/shared'
import type { LucideIcon } from 'lucide-react-native'
import Bone from 'lucide-react-native/icons/bone'
import Scissors from 'lucide-react-native/icons/scissors'
import Stethoscope from 'lucide-react-native/icons/stethoscope'

export const CATEGORY_ICONS: Record<DealCategory, LucideIcon> = {
  food: Bone,
  grooming: Scissors,
  clinic: Stethoscope,
}
