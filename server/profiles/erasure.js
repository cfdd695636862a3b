export async function eraseOldStays() {}
