export async function seedDemoData() {}
