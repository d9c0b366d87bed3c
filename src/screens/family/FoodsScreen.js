import { Screen } from '../../components/Screen';

export function FoodsScreen() {
  return <Screen />;
}
