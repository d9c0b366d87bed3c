import { STEP_KIND_STYLES } from '../../constants/steps';
import { IconCircle } from '../IconCircle';
import { LevelRing } from '../LevelRing';

/** The safe food icon for the `category` safe, else a ring filled up to `level`. */
export function FoodIcon({ category, level, size = 48 }) {
  if (category === 'safe') {
    return <IconCircle {...STEP_KIND_STYLES.safe} size={size} />;
  }
  return <LevelRing level={level} size={size} />;
}
