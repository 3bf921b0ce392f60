export const lessonRoutes = {} as const;
