export const lessonRoutes = { lesson: 'page', lessonStep: 'page', lessonStage: 'stage', practice: 'page' } as const;
