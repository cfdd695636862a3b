export async function deleteMessage() {}
export async function anonymizeAuthor() {}
export async function findReportableMessage() {}
