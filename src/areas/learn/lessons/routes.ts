export const lessonRoutes = { lesson: 'page', lessonStep: 'page', lessonStage: 'stage' } as const;
