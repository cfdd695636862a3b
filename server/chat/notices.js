export async function postNotice() {}
