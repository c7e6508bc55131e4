import { PetFormScreen } from '../../screens/pets/PetFormScreen'
import { PetProfileScreen } from '../../screens/pets/PetProfileScreen'
import type { PetsParams } from '../params/pets'
import type { RouteTable } from './route-table'

export const PETS_ROUTES: RouteTable<PetsParams> = {
  PetForm: { component: PetFormScreen, isModal: true },
  PetProfile: { component: PetProfileScreen, path: 'pets/:petId' },
}
