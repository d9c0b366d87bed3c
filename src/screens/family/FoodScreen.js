import { Screen } from '../../components/Screen';

export function FoodScreen() {
  return <Screen />;
}
