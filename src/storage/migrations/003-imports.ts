export const importTables: string[] = [];
