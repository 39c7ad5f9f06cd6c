export const uploadFile = undefined;
