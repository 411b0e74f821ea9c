export const cloud: string[] = [];
