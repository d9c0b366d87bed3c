import { FoodProgressList } from '../foods/FoodProgressList';

export function PatientFoodsTab({ profile }) {
  return <FoodProgressList hasTargetTags profileId={profile.id} />;
}
