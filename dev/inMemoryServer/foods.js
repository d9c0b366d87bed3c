import { randomUUID } from 'node:crypto';

/** Returns the profile's food named `name`, ignoring case, and creates it if there is none. */
export function findOrCreateFood(db, profileId, name) {
  const storedFood = db.foods.find(
    (food) => food.profileId === profileId && food.name.toLowerCase() === name.trim().toLowerCase(),
  );
  if (storedFood) {
    return storedFood;
  }
  const food = { id: randomUUID(), profileId, name: name.trim() };
  db.foods.push(food);
  return food;
}
