export async function incrementInsight() {}
