export const media: string[] = [];
