export const wireframe = {};
