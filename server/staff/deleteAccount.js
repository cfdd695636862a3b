export async function deleteStaffAccount() {}
