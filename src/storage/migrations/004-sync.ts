export const syncTables: string[] = [];
