import { normalizeName } from '../text';

/** Returns the content of `template`. A template has no ids, so names and indexes stand in. */
export function getTemplateContent({ routineText, foods, steps }) {
  return {
    routineText,
    foods: foods.map((food) => ({
      ...food,
      foodId: food.name,
      chainFromFoodId: food.chainFromName,
    })),
    steps: steps.map((step, index) => ({ ...step, seriesId: index, foodId: step.foodName })),
  };
}

/** Returns every free text of `content`, as the input of `templateTextSchema`. */
export function getTemplateText({ routineText, foods, steps }) {
  return {
    name: '',
    routineText,
    foods: foods.map(({ name }) => ({ name })),
    steps: steps.map(({ title, instructions }) => ({ title, instructions })),
  };
}

/** Combines the structure of `content` with the edited `text`. No text of `content` is copied. */
export function buildTemplate(content, text) {
  const namesByFoodId = new Map(
    content.foods.map((food, index) => [food.foodId, text.foods[index].name]),
  );
  return {
    name: text.name,
    routineText: text.routineText,
    foods: content.foods.map(({ foodId, category, targetLevel, chainFromFoodId }) => ({
      name: namesByFoodId.get(foodId),
      category,
      targetLevel,
      chainFromName: namesByFoodId.get(chainFromFoodId) ?? null,
    })),
    steps: content.steps.map(({ kind, weekdays, foodId }, index) => ({
      ...text.steps[index],
      kind,
      weekdays,
      foodName: namesByFoodId.get(foodId) ?? null,
    })),
  };
}

function splitWords(text) {
  return normalizeName(text).split(/[\s.,;:!?'’"“”()/-]+/);
}

/** Tests whether `text` contains a word of `displayName` other than an initial. */
export function hasNameMention(text, displayName) {
  const words = splitWords(text);
  return splitWords(displayName).some((name) => name.length > 1 && words.includes(name));
}
