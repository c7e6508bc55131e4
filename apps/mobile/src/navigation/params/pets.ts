export interface PetsParams {
  PetForm: { petId: string } | undefined
  PetProfile: { petId: string }
}
