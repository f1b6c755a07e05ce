export const cardTables: string[] = [];
