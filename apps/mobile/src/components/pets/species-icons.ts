import type { Species } from '@patiyol/shared'
import type { LucideIcon } from 'lucide-react-native'
import Bird from 'lucide-react-native/icons/bird'
import Cat from 'lucide-react-native/icons/cat'
import Dog from 'lucide-react-native/icons/dog'
import PawPrint from 'lucide-react-native/icons/paw-print'
import Rabbit from 'lucide-react-native/icons/rabbit'

export const SPECIES_ICONS: Record<Species, LucideIcon> = {
  dog: Dog,
  cat: Cat,
  bird: Bird,
  rabbit: Rabbit,
  other: PawPrint,
}
